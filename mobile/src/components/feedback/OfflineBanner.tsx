import type { ReactElement } from 'react';
import { useOnline } from '../../hooks/common/useOnline';
import { GUTTER, SPACE } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../basics/Icon';
import { Stack } from '../layout/Stack';
import { Text } from '../basics/Text';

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
