// Sending an SMS code. A code works, and counts against its number, only once the gateway has
// taken it: so an outage costs the user nothing, and gives a guesser nothing.
import { randomInt, randomUUID } from 'node:crypto';
import { after, HOUR_MS, SECOND_MS } from '@money-transfer/core/common/time';
import { SMS_CODE_LENGTH, SMS_RESEND_SECONDS } from '@money-transfer/core/money/limits';
import type { Challenge } from '@money-transfer/core/people/api/auth';
import { countSentCode } from '../../outbox/deliveries';
import type { Db } from '../../platform/db/database';
import { partnerUnavailable, tooFast } from '../../platform/http/refusal';
import { sendSms } from '../../platform/partners/sms';
import type { Deps } from '../../platform/platform';
import { countRequest, type RateLimit } from '../../platform/rate-limits';
import type { IdentityDeps } from '../deps';
import type { ChallengeRow } from '../tables';
import { spendSignUpSms } from './sign-up-budget';
import { codeMacOf, sealRequest, type CodeRequest, type StartedChallenge } from './sms-codes';
import { toGsm } from '../../outbox/gsm';

export const RESEND_MS = SMS_RESEND_SECONDS * SECOND_MS;

const CODES_PER_NUMBER: RateLimit = { name: 'sms-codes', max: 10, windowMs: HOUR_MS };
const PURPOSE_WORDS = {
  sign_up: 'sign-up',
  sign_in: 'sign-in',
  recovery: 'reset',
  limits: 'higher limits',
};

export type CodeDeps = Deps<'db' | 'business' | 'keys' | 'clock' | 'partners'> &
  Pick<IdentityDeps, 'signUpBudget'>;

export interface CodeSms {
  id: string;
  code: string;
}

export const newCodeSms = (): CodeSms => ({
  id: randomUUID(),
  code: String(randomInt(10 ** SMS_CODE_LENGTH)).padStart(SMS_CODE_LENGTH, '0'),
});

/** A challenge that no code matches yet. */
export const newChallengeRow = (
  { keys, clock }: Deps<'keys' | 'clock'>,
  request: CodeRequest,
  { id, createdAt }: StartedChallenge = { id: randomUUID(), createdAt: clock.now() },
): ChallengeRow => ({
  id,
  phone: request.phone,
  purpose: request.purpose,
  codeMac: '',
  sealedContext: sealRequest(keys, id, request),
  sealedSms: null,
  tries: 0,
  requestedAt: clock.now(),
  sentAt: clock.now(),
  dueAt: null,
  createdAt,
});

/** Stores `row`, or makes `change` to the number's earlier one. Refuses twice in a minute. */
export async function storeRequest(
  db: Db,
  row: ChallengeRow,
  change: Partial<ChallengeRow>,
): Promise<void> {
  const { phone, purpose, requestedAt } = row;
  const stored = await db
    .insertInto('smsChallenges')
    .values(row)
    .onConflict((conflict) =>
      conflict
        .columns(['phone', 'purpose'])
        .doUpdateSet(change)
        .where('smsChallenges.requestedAt', '<=', after(requestedAt, -RESEND_MS)),
    )
    .returning('id')
    .executeTakeFirst();
  if (stored) return;

  const last = await db
    .selectFrom('smsChallenges')
    .select('requestedAt')
    .where('phone', '=', phone)
    .where('purpose', '=', purpose)
    .executeTakeFirst();
  const sinceMs = requestedAt.getTime() - (last?.requestedAt.getTime() ?? 0);
  throw tooFast(RESEND_MS - sinceMs, 'We have just sent a code.');
}

/** Changes nothing if the request has been revoked or replaced meanwhile. */
export async function updateRequest(
  db: Db,
  { phone, purpose, requestedAt }: Pick<ChallengeRow, 'phone' | 'purpose' | 'requestedAt'>,
  change: Partial<ChallengeRow>,
): Promise<void> {
  await db
    .updateTable('smsChallenges')
    .set(change)
    .where('phone', '=', phone)
    .where('purpose', '=', purpose)
    .where('requestedAt', '=', requestedAt)
    .execute();
}

/** Throws 429 beyond a limit and 503 if the gateway does not take it, having counted nothing. */
export async function textCode(
  deps: CodeDeps,
  { phone, purpose, textInstead }: CodeRequest,
  { id, code }: CodeSms,
): Promise<void> {
  const perNumber = await countRequest(deps, CODES_PER_NUMBER, `${purpose}:${phone}`);
  const counts = [perNumber];
  try {
    if (perNumber.left < 0) throw tooFast(perNumber.windowLeftMs);
    if (purpose === 'sign_up') counts.push(await spendSignUpSms(deps));

    const warning = perNumber.left === 0 ? ' It is the last that we can send this hour.' : '';
    const text = `${code} is your ${toGsm(deps.business.name)} ${PURPOSE_WORDS[purpose]} code. It lasts 5 minutes. We will never ask you for it.${warning}`;
    if (!(await sendSms(deps.partners, { id, phone, text: textInstead ?? text }))) {
      throw partnerUnavailable('We could not send the code. Try again in a moment.');
    }
  } catch (error) {
    await Promise.all(counts.map(({ undo }) => undo()));
    throw error;
  }
  await countSentCode(deps);
}

/** The number's earlier code works until this one has gone out. A resend passes its `challenge`. */
export async function sendCode(
  deps: CodeDeps,
  request: CodeRequest,
  challenge?: StartedChallenge,
): Promise<Challenge> {
  const { db, keys, clock } = deps;
  const row = newChallengeRow(deps, request, challenge);
  const { id, requestedAt } = row;
  await storeRequest(db, row, { requestedAt });

  const sms = newCodeSms();
  try {
    await textCode(deps, request, sms);
  } catch (error) {
    // Nothing went out, so the user need not wait out the minute.
    await updateRequest(db, row, { requestedAt: after(requestedAt, -RESEND_MS) });
    throw error;
  }
  const codeMac = codeMacOf(keys, id, request.textInstead ?? sms.code);
  await updateRequest(db, row, { ...row, codeMac, sentAt: clock.now() });
  return { challengeId: id };
}
