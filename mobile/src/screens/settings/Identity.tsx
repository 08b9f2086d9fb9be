import { formatPhone } from '@money-transfer/core/people/phone';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Stack } from '../../components/layout/Stack';
import { Text } from '../../components/basics/Text';
import { useOverview } from '../../hooks/home/useOverview';
import { RADIUS } from '../../theme/metrics';
import { useRoom } from '../../theme/useRoom';
import { themedStyles } from '../../theme/useTheme';

const initialOf = (name: string): string => /\p{L}/u.exec(name)?.[0].toUpperCase() ?? '';

export function Identity(): ReactElement | null {
  const styles = useStyles();
  const { cramped } = useRoom();
  const user = useOverview().data?.user;
  if (!user) return null;
  return (
    <Stack row={!cramped}>
      <View aria-hidden style={styles.avatar}>
        <Text variant="heading" weight={600} colour="onHero" maxFontSizeMultiplier={1}>
          {initialOf(user.firstName) + initialOf(user.lastName)}
        </Text>
      </View>
      <View style={!cramped && styles.words}>
        <Text variant="title">
          {user.firstName} {user.lastName}
        </Text>
        <Text colour="muted">{formatPhone(user.phone)}</Text>
      </View>
    </Stack>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  avatar: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colours.hero,
  },
  words: { flex: 1 },
}));
