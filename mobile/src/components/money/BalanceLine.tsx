import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useBalanceFigure } from '../../hooks/home/useHiddenBalance';
import { useOverview } from '../../hooks/home/useOverview';
import { CachedNote } from '../feedback/CachedNote';
import { Text } from '../basics/Text';

/** The balance in one line, for a form. It carries its time when it could not be refreshed. */
export function BalanceLine(): ReactElement | null {
  const overview = useOverview();
  const figure = useBalanceFigure();
  if (!overview.data) return null;
  return (
    <View>
      <Text colour="muted" align="center">
        Balance <Text weight={600}>{figure(overview.data.wallet.balanceKobo)}</Text>
      </Text>
      <CachedNote query={overview} align="center" />
    </View>
  );
}
