import { DAY_MS, HOUR_MS, SECOND_MS } from '@money-transfer/core/common/time';
import type { IdentityAnswer } from '@money-transfer/core/money/api/wallet';
import { AccountReply } from '@money-transfer/core/partners/bank';
import { identityNames, identityRefusalOf } from '@money-transfer/core/people/identity';
import type { UserRow } from '../../identity/tables';
import { partnerUnavailable, refused } from '../../platform/http/refusal';
import type { PartnerReply } from '../../platform/partners/client';
import type { Deps, Platform } from '../../platform/platform';
import { countRequest, rateLimit, readCount, uncountRequests } from '../../platform/rate-limits';
import { setAccount } from '../ledger/wallets';

const RETRIED_AT_ONCE = 50;
/** Sign-up is waiting, and can go on without it. */
const SIGN_UP_PATIENCE_MS = 3 * SECOND_MS;
/** Banks charge for each check, and a wallet is no place to try out other people's numbers. */
const IDENTITY_TRIES = { name: 'identity', max: 5, windowMs: DAY_MS };
/** Those of the day's tries that the bank may or may not have had. */
const UNANSWERED_TRIES = { ...IDENTITY_TRIES, name: 'identity-unanswered' };
/** Bounds the tries that are given back too. */
const limitIdentityCalls = rateLimit({ name: 'identity-calls', max: 10, windowMs: HOUR_MS });

type AccountDeps = Deps<'db' | 'clock' | 'partners'>;

/** A bank that asks again and gives no reason never had the number, so the try is given back. */
async function settleUnansweredTries(
  deps: AccountDeps,
  userId: string,
  wasChecked: boolean,
): Promise<void> {
  const count = await readCount(deps, UNANSWERED_TRIES, userId);
  if (count === 0) return;
  await uncountRequests(deps, UNANSWERED_TRIES, userId, count);
  if (!wasChecked) await uncountRequests(deps, IDENTITY_TRIES, userId, count);
}

/** Asks the bank for the user's account. If it is not ready, the wallet shows "preparing". */
export async function requestAccountNumber(
  deps: AccountDeps,
  { id, firstName, lastName, phone, email }: UserRow,
  identity?: IdentityAnswer,
): Promise<PartnerReply<unknown>['outcome']> {
  const { db, partners } = deps;
  const name = `${firstName} ${lastName}`;
  const reply = await partners.call({
    partner: 'bank',
    path: '/accounts',
    body: { customerId: id, name, phone, firstName, lastName, email, identity },
    newerFields: ['firstName', 'lastName', 'email'],
    expect: AccountReply,
    timeoutMs: identity ? undefined : SIGN_UP_PATIENCE_MS,
  });
  const { account, needs, refusal } = reply.outcome === 'answered' ? reply.body : {};
  if (account) {
    await setAccount(db, id, {
      virtualAccountNumber: account.accountNumber,
      virtualBankName: account.bankName,
      accountName: account.accountName,
      identityRequest: null,
    });
  } else if (needs?.length) {
    if (!identity) await settleUnansweredTries(deps, id, !!refusal);
    const kinds = [...new Set(needs)];
    await setAccount(db, id, {
      identityRequest: { kinds, refusal: refusal ? identityRefusalOf(refusal) : undefined },
    });
  } else if (identity && reply.outcome !== 'unsent' && reply.outcome !== 'throttled') {
    if (reply.outcome !== 'answered') await countRequest(deps, UNANSWERED_TRIES, id);
    // The bank may be checking the number. We have no copy, so the job below asks how that ended.
    await setAccount(db, id, { identityRequest: null });
  }
  return reply.outcome;
}

export async function passOnIdentity(
  deps: Platform,
  userId: string,
  identity: IdentityAnswer,
): Promise<void> {
  const { identityRequest: request, ...user } = await deps.db
    .selectFrom('users')
    .innerJoin('wallets', 'wallets.userId', 'users.id')
    .selectAll('users')
    .select('identityRequest')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  if (!request) return;
  if (!request.kinds.includes(identity.kind)) {
    const message = `The bank takes only your ${identityNames(request.kinds)}. Enter that instead.`;
    throw refused('identity_not_taken', message, { field: 'kind' });
  }

  await limitIdentityCalls(deps, userId);
  const attempt = await countRequest(deps, IDENTITY_TRIES, userId);
  if (attempt.left < 0) {
    await attempt.undo();
    const message = `You can try ${IDENTITY_TRIES.max} numbers a day. Try again tomorrow, or contact support.`;
    throw refused('too_many_tries', message);
  }
  const outcome = await requestAccountNumber(deps, user, identity);
  if (outcome !== 'unsent' && outcome !== 'throttled') return;
  await attempt.undo();
  throw partnerUnavailable(
    outcome === 'throttled'
      ? 'The bank is busy, and did not check your number. Try again in a moment.'
      : 'We could not reach the bank, so nothing was sent. Try again in a moment.',
  );
}

export async function requestMissingAccountNumbers(deps: Platform): Promise<void> {
  const waiting = await deps.db
    .selectFrom('wallets')
    .innerJoin('users', 'users.id', 'wallets.userId')
    .selectAll('users')
    .where('virtualAccountNumber', 'is', null)
    .where('identityRequest', 'is', null)
    .where('closed', '=', false)
    // At random, so that a few accounts which always fail cannot starve the rest.
    .orderBy(({ fn }) => fn('random'))
    .limit(RETRIED_AT_ONCE)
    .execute();
  await Promise.all(waiting.map((user) => requestAccountNumber(deps, user)));
}
