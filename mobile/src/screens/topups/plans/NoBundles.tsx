import { formatNairaShort } from '@money-transfer/core/money/naira';
import type { ReactElement } from 'react';
import { EmptyState } from '../../../components/feedback/EmptyState';
import type { BundleList } from '../../../hooks/topups/useBundleList';

interface NoBundlesProps {
  bundleList: BundleList;
  hasNetwork: boolean;
}

export function NoBundles({ bundleList, hasNetwork }: NoBundlesProps): ReactElement {
  const { onSale, sought } = bundleList;
  if (!hasNetwork)
    return <EmptyState drawing="stall" title="Choose a network to see its bundles" />;
  if (onSale.length === 0) {
    return (
      <EmptyState drawing="stall" title="No bundles on sale" message="Try later, or buy airtime." />
    );
  }
  return sought?.budgetKobo ? (
    <EmptyState
      drawing="lens"
      title={`Nothing like that for ${formatNairaShort(sought.budgetKobo)}`}
      message="Try a larger amount, or a shorter time."
    />
  ) : (
    <EmptyState
      drawing="lens"
      title="No bundle matches"
      message={sought?.problem ?? 'Try a size like 2gb, or an amount to spend like 1500.'}
    />
  );
}
