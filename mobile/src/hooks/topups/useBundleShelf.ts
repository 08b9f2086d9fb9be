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

export type ShelfTab = 'favourites' | ValidityGroup;

export interface BundleShelf {
  /** Every bundle of the network. */
  stocked: Bundle[];
  /** What the search finds under any tab or, with no search, what the tab holds. */
  shown: Bundle[];
  bestIds: Set<string>;
  favouriteIds: Set<string>;
  tabs: ShelfTab[];
  tab: ShelfTab | undefined;
  search: string;
  order: BundleOrder;
  setTab(tab: ShelfTab | undefined): void;
  setSearch(search: string): void;
  setOrder(order: BundleOrder): void;
}

export function useBundleShelf(catalogue: Bundle[] | undefined, network?: Network): BundleShelf {
  const [chosenTab, setTab] = useState<ShelfTab>();
  const [order, setOrder] = useState<BundleOrder>('price');
  const [search, setSearch] = useState('');
  // Typing stays ahead of the list on a slow phone.
  const sought = useDeferredValue(search.trim());
  const savedIds = useSavedTopUps().data?.favouriteIds;
  const lastBought = useHabits().data?.recent.find(
    (topUp) => topUp.network === network && topUp.bundle,
  )?.bundle;

  const favouriteIds = useMemo(() => new Set(savedIds), [savedIds]);
  const stocked = useMemo(
    () =>
      (catalogue ?? []).filter(({ provider }) => provider === network).sort(BUNDLE_ORDERS[order]),
    [catalogue, network, order],
  );
  const bestIds = useMemo(() => bestValueIds(stocked), [stocked]);
  const byTab = useMemo(() => {
    const shelves: [ShelfTab, Bundle[]][] = [
      ['favourites', stocked.filter(({ id }) => favouriteIds.has(id))],
      ...VALIDITY_GROUPS.map((group): [ShelfTab, Bundle[]] => [
        group,
        stocked.filter((bundle) => validityGroup(bundle) === group),
      ]),
    ];
    return new Map(shelves.filter(([, bundles]) => bundles.length > 0));
  }, [stocked, favouriteIds]);

  const tabs = [...byTab.keys()];
  const tab = [
    chosenTab,
    'favourites' as const,
    lastBought && validityGroup(lastBought),
    tabs[0],
  ].find((candidate) => candidate && byTab.has(candidate));
  const shown = useMemo(
    () => (sought ? searchBundles(stocked, sought) : ((tab && byTab.get(tab)) ?? [])),
    [byTab, sought, stocked, tab],
  );

  return {
    stocked,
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
