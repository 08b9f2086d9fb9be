// An account closes at once if it is empty, or once a last transfer of what is left has arrived.
import {
  amountRule,
  closingCost,
  transferCharges,
  type Charges,
} from '@money-transfer/core/business/terms';
import { after, DAY_MS } from '@money-transfer/core/common/time';
import { formatNaira, formatNairaShort } from '@money-transfer/core/money/naira';
import type { ClosingCheck } from '@money-transfer/core/people/api/account';
import { sql } from 'kysely';
import { closeUser } from '../identity/account/users';
import { STANDING, type Standing } from '../identity/auth/standing';
import { recordAlerts, type NewAlert } from '../outbox/record';
import { transact } from '../platform/db/contention';
import type { Tx } from '../platform/db/database';
import { refused } from '../platform/http/refusal';
import type { Deps } from '../platform/platform';
import type { Booking, MoneyDeps } from './deps';
import { lockWallet, type WalletState } from './ledger/lock';
import type { TransactionRow } from './ledger/tables';
import { closeWallet } from './ledger/wallets';

const FREE_ONCE_IN_MS = 90 * DAY_MS;

/** An account can stay open after its last transfer, and a closed one's number can sign up again. */
async function closedLately({ db, clock }: Deps<'db' | 'clock'>, userId: string): Promise<boolean> {
  const phone = db.selectFrom('users').select('phone').where('id', '=', userId);
  const earlier = await db
    .selectFrom('users')
    .select('id')
    .where('status', '=', sql.lit('closed' as const))
    .where('phone', '=', phone)
    .execute();
  const transfer = await db
    .selectFrom('transactions')
    .select('id')
    .where('userId', 'in', [userId, ...earlier.map(({ id }) => id)])
    .where('type', '=', 'transfer')
    .where('createdAt', '>', after(clock.now(), -FREE_ONCE_IN_MS))
    .where('status', '=', 'successful')
    .where(sql<boolean>`detail @> '{"closesAccount": true}'`)
    .limit(1)
    .executeTakeFirst();
  return transfer !== undefined;
}

/** What comes out of a balance on its way to the bank. It never takes all, so closing stays possible. */
export async function closingCharges(
  deps: Deps<'db' | 'clock' | 'business'>,
  userId: string,
  balanceKobo: number,
): Promise<Charges> {
  const usual = transferCharges(deps.business, balanceKobo);
  if (usual.feeKobo < balanceKobo && (await closedLately(deps, userId))) return usual;
  const { stampDutyKobo = 0 } = usual;
  return stampDutyKobo < balanceKobo ? { ...usual, feeKobo: stampDutyKobo } : { feeKobo: 0 };
}

/** Everything in the way but the balance. The wallet is locked, so the answer holds. */
async function otherBlockers(
  { closingBlockers }: MoneyDeps,
  tx: Tx,
  { userId, debtKobo }: WalletState,
): Promise<string[]> {
  const { standing } = await tx
    .selectFrom('users')
    .select(sql.raw<Standing>(STANDING).as('standing'))
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const blockers: (string | false | undefined)[] = [
    standing === 'locked' && 'Your account is locked. Contact support first.',
    standing === 'frozen' && 'Your wallet is frozen. Sign in again to lift the freeze.',
    debtKobo > 0 && `You owe ${formatNaira(debtKobo)}. Fund your wallet to pay it.`,
  ];
  for (const blocker of closingBlockers) blockers.push(await blocker(tx, userId));
  return blockers.filter((blocker) => typeof blocker === 'string');
}

export async function checkClosing(deps: MoneyDeps, tx: Tx, userId: string): Promise<ClosingCheck> {
  const wallet = await lockWallet(tx, userId);
  const others = await otherBlockers(deps, tx, wallet);
  const { balanceKobo } = wallet;
  if (balanceKobo === 0) return { blockers: others };

  const { maxKobo } = amountRule(deps.business, 'transfer');
  const upTo = balanceKobo > maxKobo ? `the last ${formatNairaShort(maxKobo)}` : 'it';
  const sentKobo = Math.min(balanceKobo, maxKobo);
  const charges = await closingCharges({ ...deps, db: tx }, userId, sentKobo);
  const money = `Send out or spend the ${formatNaira(balanceKobo)} in your wallet. Closing can send ${upTo} to your bank, ${closingCost(charges)}.`;
  const canSend = others.length === 0 && balanceKobo <= maxKobo;
  return { blockers: [...others, money], ...(canSend && { remainderKobo: balanceKobo, charges }) };
}

/** The books keep the account's history. */
export async function closeWithUser(tx: Tx, userId: string): Promise<void> {
  await closeWallet(tx, userId);
  await closeUser(tx, userId);
}

// Security alerts are the only ones that reach the owner of a closed account.
const closedAlert = (userId: string, lead: string = ''): NewAlert => ({
  userId,
  category: 'security',
  title: 'Your wallet is closed',
  body: `${lead}Do not send money to its account number. If this was not you, contact support.`,
});

export const closeAccount = (deps: MoneyDeps, userId: string): Promise<void> =>
  transact(deps.db, async (tx) => {
    const [blocker] = (await checkClosing(deps, tx, userId)).blockers;
    if (blocker) throw refused('cannot_close', blocker);
    await closeWithUser(tx, userId);
    await recordAlerts(tx, deps.clock.now(), [closedAlert(userId)]);
  });

/** A refund or recovery copies its payment's detail, and closes nothing. */
export const closesAccount = ({ type, detail }: Pick<TransactionRow, 'type' | 'detail'>): boolean =>
  type === 'transfer' && detail.closesAccount === true;

/** Only the whole balance of an account that is otherwise ready goes on closing's terms. */
export async function requireReadyToClose(
  deps: MoneyDeps,
  tx: Tx,
  userId: string,
  totalKobo: number,
): Promise<void> {
  const { blockers, remainderKobo } = await checkClosing(deps, tx, userId);
  if (remainderKobo === totalKobo) return;
  if (remainderKobo === undefined && blockers[0]) throw refused('cannot_close', blockers[0]);
  const message = `Your wallet has ${formatNaira(remainderKobo ?? 0)}, and closing sends exactly that. Continue with that amount.`;
  throw refused('balance_changed', message, { field: 'amountKobo' });
}

/** Runs in the commit that decides a closing transfer, once its status is saved. */
export async function finishClosing(
  { deps, tx, now }: Booking,
  { userId, status, amountKobo }: TransactionRow,
): Promise<void> {
  const tell = (title: string, body: string): Promise<void> =>
    recordAlerts(tx, now, [{ userId, category: 'security', title, body }]);
  const stayOpen = (why: string): Promise<void> =>
    tell('Your account is still open', `${why} To close it, go to Settings.`);
  const amount = formatNairaShort(amountKobo);

  const wallet = await lockWallet(tx, userId);
  if (wallet.closed) {
    const body = `The bank returned the ${amount} from your closed wallet. We hold it for you. Contact support to get it.`;
    return tell('Your last transfer came back', body);
  }
  if (status !== 'successful') return stayOpen('Its last transfer did not go through.');
  if (wallet.balanceKobo > 0) return stayOpen('Money came in while it was closing.');
  const [blocker] = await otherBlockers(deps, tx, wallet);
  if (blocker) return stayOpen(blocker);

  await closeWithUser(tx, userId);
  await recordAlerts(tx, now, [closedAlert(userId, `${amount} went to your bank. `)]);
}
