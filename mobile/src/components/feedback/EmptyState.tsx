import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../theme/metrics';
import type { Tone } from '../../theme/palette';
import { Button } from '../basics/Button';
import type { IconName } from '../basics/Icon';
import { IconBadge } from '../basics/IconBadge';
import { Stack } from '../layout/Stack';
import { Text } from '../basics/Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => unknown };
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Stack gap="md" style={styles.state}>
      <IconBadge icon={icon} tone={tone} size={56} />
      <Stack gap="xs" style={styles.words}>
        <Text variant="button" align="center">
          {title}
        </Text>
        {!!message && (
          <Text colour="muted" align="center">
            {message}
          </Text>
        )}
      </Stack>
      {children}
      {action && <Button kind="secondary" compact style={styles.action} {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', paddingVertical: SPACE.xl, paddingHorizontal: SPACE.lg },
  words: { maxWidth: 320 },
  action: { paddingHorizontal: SPACE.xl },
});
