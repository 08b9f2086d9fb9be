import type {
  KnownMerchant,
  MerchantList,
  MerchantNote,
} from '@money-transfer/core/cards/merchants/api';
import { describeMerchant, includesMerchant } from '@money-transfer/core/cards/merchants/merchant';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchMerchants } from '../../services/cards/merchants';
import { queryClient } from '../../services/client/cache';
import { refreshMoney, TRANSACTIONS_KEY } from '../../services/home/wallet';

const MERCHANTS_KEY = [TRANSACTIONS_KEY, 'cards', 'merchants'];

export const useMerchants = (): UseQueryResult<MerchantList> =>
  useQuery({ queryKey: MERCHANTS_KEY, queryFn: fetchMerchants });

export const useMerchantNotes = (): MerchantNote[] => useMerchants().data?.notes ?? [];

export type MerchantOf = (descriptor: string) => KnownMerchant;

/** Who is behind a descriptor. Until the list has come, its words alone say. */
export function useMerchantOf(): MerchantOf {
  const { items = [], notes = [] } = useMerchants().data ?? {};
  return (descriptor) =>
    items.find(({ descriptors }) =>
      includesMerchant(descriptors.slice(0, 1), descriptor, notes),
    ) ?? {
      ...describeMerchant(descriptor, notes),
      descriptors: [descriptor],
    };
}

/** Shows the list that a correction gave back. One that failed may still have taken effect. */
export async function showMerchants(request: Promise<MerchantList>): Promise<void> {
  try {
    queryClient.setQueryData(MERCHANTS_KEY, await request);
  } finally {
    refreshMoney();
  }
}
