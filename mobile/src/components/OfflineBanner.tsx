import type { ReactElement } from 'react';
import { useOnline } from '../hooks/useOnline';
import { GUTTER, SPACE } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

export function OfflineBanner(): ReactElement | null {
  const { fill, ink } = useTheme().tones.waiting;
  if (useOnline()) return null;
  return (
    <Stack
      row
      gap="sm"
      role="alert"
      style={{ backgroundColor: fill, paddingHorizontal: GUTTER, paddingVertical: SPACE.sm }}
    >
      <Icon name="wifi-off" size={16} ink={ink} />
      <Text variant="caption" weight={500} style={{ color: ink, flex: 1 }}>
        You are offline. Payments need a connection.
      </Text>
    </Stack>
  );
}
