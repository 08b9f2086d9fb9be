import { formatPhone } from '@money-transfer/core/people/phone';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Mark } from '../../components/basics/Mark';
import { Stack } from '../../components/layout/Stack';
import { Text } from '../../components/basics/Text';
import { useOverview } from '../../hooks/home/useOverview';
import { useRoom } from '../../theme/useRoom';

export function Identity(): ReactElement | null {
  const { cramped } = useRoom();
  const user = useOverview().data?.user;
  if (!user) return null;
  const name = `${user.firstName} ${user.lastName}`;
  return (
    <Stack row={!cramped}>
      <Mark name={name} size={64} />
      <View style={!cramped && styles.words}>
        <Text variant="title">{name}</Text>
        <Text colour="muted">{formatPhone(user.phone)}</Text>
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
