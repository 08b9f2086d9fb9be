import { formatNaira } from '@money-transfer/core/money/naira';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useOverview } from '../../hooks/home/useOverview';
import { useAppearanceStore } from '../../theme/appearance';
import { CachedNote } from '../feedback/CachedNote';
import { Text } from '../basics/Text';

export const HIDDEN_BALANCE = '₦ • • • • • •';

/** The balance in one line, for a form. It carries its time when it could not be refreshed. */
export function BalanceLine(): ReactElement | null {
  const overview = useOverview();
  const hidden = useAppearanceStore((state) => state.balanceHidden);
  if (!overview.data) return null;
  return (
    <View>
      <Text colour="muted" align="center">
        Balance{' '}
        <Text weight={600}>
          {hidden ? HIDDEN_BALANCE : formatNaira(overview.data.wallet.balanceKobo)}
        </Text>
      </Text>
      <CachedNote query={overview} align="center" />
    </View>
  );
}
