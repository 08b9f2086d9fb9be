import { randomInt, randomUUID } from 'node:crypto';
import { after, HOUR_MS, MINUTE_MS, SECOND_MS } from '@money-transfer/core/common/time';
import { countOf } from '@money-transfer/core/common/words';
import { SMS_CODE_LENGTH, SMS_RESEND_SECONDS } from '@money-transfer/core/money/limits';
import type { Challenge } from '@money-transfer/core/people/api/auth';
import { partnerUnavailable, refused, tooFast, type Refusal } from '../../platform/http/refusal';
import { sendSms } from '../../platform/partners/sms';
import type { Deps, Platform } from '../../platform/platform';
import { rateLimit } from '../../platform/rate-limits';
import { guessCounter } from './guesses';

const CODE_LIFE_MS = 5 * MINUTE_MS;
const CODE_TRIES = 5;
const RESEND_MS = SMS_RESEND_SECONDS * SECOND_MS;
/** After this, resending stops and the user starts again from the password. */
const CHALLENGE_LIFE_MS = 30 * MINUTE_MS;

const PURPOSE_WORDS = { sign_up: 'sign-up', sign_in: 'sign-in', recovery: 'reset' };
export type CodePurpose = keyof typeof PURPOSE_WORDS;

export interface CodeRequest<Context = unknown> {
  phone: string;
  purpose: CodePurpose;
  /** Kept encrypted, and handed back for the right code. */
  context: Context;
  /** Sent in place of the code, so that the API's reply never shows who is registered. */
  textInstead?: string;
}

const limitCodes = rateLimit({ name: 'sms-codes', max: 10, windowMs: HOUR_MS });

const countGuess = guessCounter({
  table: 'sms_challenges',
  column: 'tries',
  where: 'id = subject::uuid AND code_mac = checked_against',
  attempts: CODE_TRIES,
});

const expired = (): Refusal =>
  refused('code_expired', 'That code no longer works. Ask for a new one.', { field: 'code' });

/** Resending keeps the challenge's id, so a reply lost on the way strands nobody. */
async function issue(
  deps: Platform,
  request: CodeRequest,
  { id, createdAt }: { id: string; createdAt: Date },
): Promise<Challenge> {
  const { db, keys, clock } = deps;
  const { phone, purpose, textInstead } = request;
  const now = clock.now();
  const code = String(randomInt(10 ** SMS_CODE_LENGTH)).padStart(SMS_CODE_LENGTH, '0');
  const same = db
    .selectFrom('smsChallenges')
    .where('phone', '=', phone)
    .where('purpose', '=', purpose);

  const last = await same.select('sentAt').executeTakeFirst();
  const waitMs = last ? last.sentAt.getTime() + RESEND_MS - now.getTime() : 0;
  if (waitMs > 0) throw tooFast(waitMs, 'We have just sent a code.');
  await limitCodes(deps, `${purpose}:${phone}`);

  const row = {
    id,
    codeMac: keys.mac(`code:${id}`, textInstead ?? code),
    sealedContext: keys.seal(`challenge:${id}`, request),
    tries: 0,
    sentAt: now,
    createdAt,
  };
  const stored = await db
    .insertInto('smsChallenges')
    .values({ ...row, phone, purpose })
    .onConflict((conflict) =>
      conflict
        .columns(['phone', 'purpose'])
        .doUpdateSet(row)
        .where('smsChallenges.sentAt', '<=', after(now, -RESEND_MS)),
    )
    .returning('id')
    .executeTakeFirst();
  if (!stored) throw tooFast(RESEND_MS, 'We have just sent a code.');

  const text = `${code} is your Money Transfer ${PURPOSE_WORDS[purpose]} code. It lasts 5 minutes. We will never ask you for it.`;
  if (await sendSms(deps.partners, { id: randomUUID(), phone, text: textInstead ?? text })) {
    return { challengeId: id };
  }
  // Our outage should not make the user wait out the minute.
  const sentAt = after(now, -RESEND_MS);
  await db.updateTable('smsChallenges').set({ sentAt }).where('id', '=', id).execute();
  throw partnerUnavailable('We could not send the code. Try again in a moment.');
}

export const sendCode = (deps: Platform, request: CodeRequest): Promise<Challenge> =>
  issue(deps, request, { id: randomUUID(), createdAt: deps.clock.now() });

export async function resendCode(deps: Platform, challengeId: string): Promise<Challenge> {
  const row = await deps.db
    .selectFrom('smsChallenges')
    .select(['id', 'sealedContext', 'createdAt'])
    .where('id', '=', challengeId)
    .where('createdAt', '>', after(deps.clock.now(), -CHALLENGE_LIFE_MS))
    .executeTakeFirst();
  const request = row && deps.keys.open<CodeRequest>(`challenge:${row.id}`, row.sealedContext);
  if (!row || !request)
    throw refused('challenge_expired', 'That took too long. Please start again.');
  return issue(deps, request, row);
}

/** Uses up the code, and gives back the request that it was sent for. */
export async function redeemCode<Context>(
  { db, keys, clock }: Deps<'db' | 'keys' | 'clock'>,
  purposes: CodePurpose[],
  { challengeId, code }: Challenge & { code: string },
): Promise<CodeRequest<Context>> {
  const row = await db
    .selectFrom('smsChallenges')
    .select(['codeMac', 'sealedContext'])
    .where('id', '=', challengeId)
    .where('purpose', 'in', purposes)
    .where('sentAt', '>', after(clock.now(), -CODE_LIFE_MS))
    .executeTakeFirst();
  if (!row) throw expired();

  const isRight = keys.macMatches(`code:${challengeId}`, code, row.codeMac);
  const guess = { subject: challengeId, checkedAgainst: row.codeMac, isRight };
  const result = await countGuess({ db, clock }, guess);
  if (!result || (result.outcome === 'locked' && !result.byThisGuess)) throw expired();
  if (result.outcome !== 'right') {
    const attemptsLeft = result.outcome === 'wrong' ? result.attemptsLeft : 0;
    const next = attemptsLeft ? `${countOf(attemptsLeft, 'attempt')} left.` : 'Ask for a new one.';
    throw refused('wrong_code', `That code is not right. ${next}`, { field: 'code', attemptsLeft });
  }

  const used = await db
    .deleteFrom('smsChallenges')
    .where('id', '=', challengeId)
    .executeTakeFirst();
  const request = keys.open<CodeRequest<Context>>(`challenge:${challengeId}`, row.sealedContext);
  if (!used.numDeletedRows || !request) throw expired();
  return request;
}

export async function dropOldChallenges({ db, clock }: Deps<'db' | 'clock'>): Promise<void> {
  const cutOff = after(clock.now(), -CHALLENGE_LIFE_MS);
  await db.deleteFrom('smsChallenges').where('sentAt', '<', cutOff).execute();
}
