import type { Overview } from '@money-transfer/core/money/api/overview';
import type { IdentityAnswer } from '@money-transfer/core/money/api/wallet';
import { queryClient } from '../client/cache';
import { api } from '../client/client';
import { untilUnlocked } from '../auth/lock';

export const OVERVIEW_KEY = ['overview'];
/** Starts the key of every query that a transaction's change makes stale. */
export const TRANSACTIONS_KEY = 'transactions';

let seeded: Overview | undefined;

/** Replies can overtake each other, and an older balance must never replace a newer one. */
function newest(fetched: Overview): Overview {
  const held = queryClient.getQueryData<Overview>(OVERVIEW_KEY);
  return held && held.wallet.ledgerVersion > fetched.wallet.ledgerVersion ? held : fetched;
}

/** An unlock's reply carries the overview. It shows at once, and answers the fetch that follows. */
export function seedOverview(overview: Overview | undefined): void {
  if (overview) queryClient.setQueryData(OVERVIEW_KEY, newest(overview));
  seeded = overview;
  // None is set off if one is under way already, and a later one is after a newer balance.
  setTimeout(() => (seeded = undefined));
}

export async function fetchOverview(): Promise<Overview> {
  await untilUnlocked();
  const seed = seeded;
  seeded = undefined;
  return newest(seed ?? (await api('GET /overview')));
}

export async function passOnIdentity(body: IdentityAnswer): Promise<void> {
  const wallet = await api('POST /wallet/identity', { body });
  queryClient.setQueryData<Overview>(OVERVIEW_KEY, (held) => held && newest({ ...held, wallet }));
}

/** Call it when money has moved: the balance, History and any open Result or receipt follow. */
export function refreshMoney(): void {
  void queryClient.invalidateQueries({ queryKey: OVERVIEW_KEY });
  void queryClient.invalidateQueries({ queryKey: [TRANSACTIONS_KEY] });
}
