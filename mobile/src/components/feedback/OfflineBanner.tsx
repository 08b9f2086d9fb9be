import type { ReactElement } from 'react';
import { useOnline } from '../../hooks/common/useOnline';
import { GUTTER, SPACE } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../basics/Icon';
import { Stack } from '../layout/Stack';
import { Text } from '../basics/Text';
import { useOverdueMessage } from './OverdueNote';

export function OfflineBanner(): ReactElement | null {
  const { fill, ink } = useTheme().tones.waiting;
  const online = useOnline();
  const overdue = useOverdueMessage();
  if (online && !overdue) return null;
  return (
    <Stack
      row
      gap="sm"
      role="alert"
      style={{ backgroundColor: fill, paddingHorizontal: GUTTER, paddingVertical: SPACE.sm }}
    >
      <Icon name={online ? 'clock' : 'wifi-off'} size={16} ink={ink} />
      <Text variant="caption" weight={500} style={{ color: ink, flex: 1 }}>
        {[!online && 'You are offline.', overdue ?? 'Payments need a connection.']
          .filter(Boolean)
          .join(' ')}
      </Text>
    </Stack>
  );
}
