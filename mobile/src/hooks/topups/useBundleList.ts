import { readSearch, searchBundles, type Search } from '@money-transfer/core/top-ups/bundle-search';
import {
  bestValueIds,
  BUNDLE_ORDERS,
  lastsAtLeast,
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
  /** How the search was read. Undefined while there is none. */
  sought: Search | undefined;
  /** The least time that a budget's plans must last. */
  lasting: ValidityGroup;
  order: BundleOrder;
  setTab(tab: BundleTab | undefined): void;
  setSearch(search: string): void;
  setOrder(order: BundleOrder): void;
}

export function useBundleList(
  catalogue: Bundle[] | undefined,
  network?: Network,
  firstTab?: BundleTab,
): BundleList {
  const [chosenTab, setTab] = useState(firstTab);
  const [order, setOrder] = useState<BundleOrder>('price');
  const [search, setSearch] = useState('');
  // Typing stays ahead of the list on a slow phone.
  const typed = useDeferredValue(search.trim());
  const sought = useMemo(() => (typed ? readSearch(typed) : undefined), [typed]);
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
  // Someone who has chosen Monthly, and then types an amount, wants it to last a month.
  const lasting = VALIDITY_GROUPS.find((group) => group === chosenTab) ?? 'daily';

  const shown = useMemo(() => {
    if (!sought) return (tab && byTab.get(tab)) ?? [];
    const found = searchBundles(onSale, sought);
    return sought.budgetKobo ? found.filter((bundle) => lastsAtLeast(bundle, lasting)) : found;
  }, [byTab, sought, onSale, tab, lasting]);

  return {
    onSale,
    shown,
    bestIds,
    favouriteIds,
    tabs,
    tab,
    search,
    sought,
    lasting,
    order,
    setTab,
    setSearch,
    setOrder,
  };
}
