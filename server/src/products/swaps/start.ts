import { Done } from '@money-transfer/core/common/api';
import { after, HOUR_MS, MINUTE_MS } from '@money-transfer/core/common/time';
import { applyRate, formatNaira } from '@money-transfer/core/money/naira';
import { SwapTerms, type ExpectedSwap } from '@money-transfer/core/partners/swaps';
import type { SwapRequest } from '@money-transfer/core/swaps/api';
import { NETWORK_NAMES } from '@money-transfer/core/top-ups/networks';
import { signedOut } from '../../identity/auth/sign-out';
import type { Session } from '../../identity/auth/session';
import { lockWallet } from '../../money/ledger/lock';
import { fetchList, lowered, wholeNumber, type PartnerList } from '../../money/partner-lists';
import { transact } from '../../platform/db/contention';
import type { Db } from '../../platform/db/database';
import { partnerUnavailable, referenceReused, Refusal, refused } from '../../platform/http/refusal';
import { newId } from '../../platform/ids';
import type { Platform } from '../../platform/platform';
import { rateLimit } from '../../platform/rate-limits';
import { findOpenSwap, findSwap } from './queries';
import type { SwapRow } from './tables';
import { requireAmount, requireOnSale } from '../../money/payment-kind';

const SWAP_LIFE_MS = HOUR_MS;

/** For the routes that make us call the biller. */
export const limitSwapCalls = rateLimit({ name: 'swaps', max: 60, windowMs: MINUTE_MS });

export const swapsUnavailable = (): Refusal =>
  partnerUnavailable('We cannot reach our airtime partner right now. Try again in a moment.');

export const TERMS: PartnerList<SwapTerms> = {
  partner: 'biller',
  path: '/swap-terms',
  field: 'terms',
  maxItems: 1_000,
  key: 'network',
  tidy: (terms) => ({
    ...terms,
    network: lowered(terms.network),
    rateBasisPoints: wholeNumber(terms.rateBasisPoints),
    transferMaxKobo: wholeNumber(terms.transferMaxKobo),
  }),
  item: SwapTerms,
};

export async function fetchTerms(deps: Platform, userId: string): Promise<SwapTerms[]> {
  await limitSwapCalls(deps, userId);
  const terms = await fetchList(deps, TERMS);
  if (!terms) throw swapsUnavailable();
  return terms;
}

/** The swap that this same request made before. Undefined when a new one may start. */
async function findOriginal(
  db: Db,
  userId: string,
  { reference, network, airtimeKobo }: SwapRequest,
): Promise<SwapRow | undefined> {
  // Read first, so that a twin request committing between the two reads counts as the original.
  const open = await findOpenSwap(db, { userId });
  const original = await findSwap(db, { userId, reference });
  if (original?.network === network && original.airtimeKobo === airtimeKobo) return original;
  if (original) throw referenceReused('swap');
  // Airtime carries no reference, so two open swaps from one number could not be told apart.
  if (open) throw new Refusal(409, 'swap_open', 'Finish your open swap before you start another.');
  return undefined;
}

async function quote(deps: Platform, sender: Session, request: SwapRequest): Promise<SwapRow> {
  const { reference, network, airtimeKobo, expectedPayoutKobo } = request;
  requireOnSale(deps, 'swap');
  requireAmount(deps, 'swap', airtimeKobo, 'airtimeKobo');

  const offered = await fetchTerms(deps, sender.userId);
  const terms = offered.find((candidate) => candidate.network === network);
  if (!terms) {
    const message = `We cannot take ${NETWORK_NAMES[network]} airtime at the moment. Try again later.`;
    throw refused('network_not_offered', message, { field: 'network' });
  }
  const payoutKobo = applyRate(airtimeKobo, terms.rateBasisPoints);
  if (payoutKobo !== expectedPayoutKobo) {
    const message = `The rate has changed. You would now get ${formatNaira(payoutKobo)}. Confirm it to go on.`;
    throw new Refusal(409, 'price_changed', message, { totalKobo: payoutKobo });
  }

  const createdAt = deps.clock.now();
  const expiresAt = after(createdAt, SWAP_LIFE_MS);
  return {
    ...terms,
    id: newId(),
    userId: sender.userId,
    senderPhone: sender.phone,
    reference,
    airtimeKobo,
    payoutKobo,
    receivedKobo: 0,
    status: 'submitted',
    reason: null,
    transactionId: null,
    dueAt: expiresAt,
    expiresAt,
    createdAt,
  };
}

/** Fixes today's rate for the user's verified number, and has the biller expect the airtime. */
export async function startSwap(
  deps: Platform,
  sender: Session,
  request: SwapRequest,
): Promise<SwapRow> {
  const { db, partners } = deps;
  const original = await findOriginal(db, sender.userId, request);
  if (original) return original;

  const swap = await quote(deps, sender, request);
  const { id, network, senderPhone, airtimeKobo, expiresAt } = swap;
  const body: ExpectedSwap = {
    id,
    network,
    senderPhone,
    airtimeKobo,
    expiresAt: expiresAt.toISOString(),
  };
  const reply = await partners.call({ partner: 'biller', path: '/swaps', body, expect: Done });
  if (reply.outcome !== 'answered') throw swapsUnavailable();

  return transact(db, async (tx) => {
    if ((await lockWallet(tx, sender.userId)).closed) throw signedOut();
    const twin = await findOriginal(tx, sender.userId, request);
    if (!twin) await tx.insertInto('swaps').values(swap).execute();
    return twin ?? swap;
  });
}
