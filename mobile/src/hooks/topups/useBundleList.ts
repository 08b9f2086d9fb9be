import { searchBundles } from '@money-transfer/core/top-ups/bundle-search';
import {
  bestValueIds,
  BUNDLE_ORDERS,
  VALIDITY_GROUPS,
  validityGroup,
  type Bundle,
  type BundleOrder,
  type ValidityGroup,
} from '@money-transfer/core/top-ups/bundles';
import type { Network } from '@money-transfer/core/top-ups/networks';
import { useDeferredValue, useMemo, useState } from 'react';
import { useHabits, useSavedTopUps } from './useTopUps';

export type BundleTab = 'favourites' | ValidityGroup;

export interface BundleList {
  /** Every bundle of the network. */
  onSale: Bundle[];
  /** What the search finds under any tab or, with no search, what the tab holds. */
  shown: Bundle[];
  bestIds: Set<string>;
  favouriteIds: Set<string>;
  tabs: BundleTab[];
  tab: BundleTab | undefined;
  search: string;
  order: BundleOrder;
  setTab(tab: BundleTab | undefined): void;
  setSearch(search: string): void;
  setOrder(order: BundleOrder): void;
}

export function useBundleList(catalogue: Bundle[] | undefined, network?: Network): BundleList {
  const [chosenTab, setTab] = useState<BundleTab>();
  const [order, setOrder] = useState<BundleOrder>('price');
  const [search, setSearch] = useState('');
  // Typing stays ahead of the list on a slow phone.
  const sought = useDeferredValue(search.trim());
  const savedIds = useSavedTopUps().data?.favouriteIds;
  const lastBought = useHabits().data?.recent.find(
    (topUp) => topUp.network === network && topUp.bundle,
  )?.bundle;

  const favouriteIds = useMemo(() => new Set(savedIds), [savedIds]);
  const onSale = useMemo(
    () =>
      (catalogue ?? []).filter(({ provider }) => provider === network).sort(BUNDLE_ORDERS[order]),
    [catalogue, network, order],
  );
  const bestIds = useMemo(() => bestValueIds(onSale), [onSale]);
  const byTab = useMemo(() => {
    const shelves: [BundleTab, Bundle[]][] = [
      ['favourites', onSale.filter(({ id }) => favouriteIds.has(id))],
      ...VALIDITY_GROUPS.map((group): [BundleTab, Bundle[]] => [
        group,
        onSale.filter((bundle) => validityGroup(bundle) === group),
      ]),
    ];
    return new Map(shelves.filter(([, bundles]) => bundles.length > 0));
  }, [onSale, favouriteIds]);

  const tabs = [...byTab.keys()];
  const tab = [
    chosenTab,
    'favourites' as const,
    lastBought && validityGroup(lastBought),
    tabs[0],
  ].find((candidate) => candidate && byTab.has(candidate));
  const shown = useMemo(
    () => (sought ? searchBundles(onSale, sought) : ((tab && byTab.get(tab)) ?? [])),
    [byTab, sought, onSale, tab],
  );

  return {
    onSale,
    shown,
    bestIds,
    favouriteIds,
    tabs,
    tab,
    search,
    order,
    setTab,
    setSearch,
    setOrder,
  };
}
