// An SMS code's challenge: what it is for, and the guesses at it.
import { after, MINUTE_MS } from '@money-transfer/core/common/time';
import { countOf } from '@money-transfer/core/common/words';
import type { Challenge } from '@money-transfer/core/people/api/auth';
import { refused, type Refusal } from '../../platform/http/refusal';
import { expiry } from '../../platform/jobs/expiry';
import type { Keyring } from '../../platform/keyring';
import type { Deps } from '../../platform/platform';
import type { ChallengeRow, CodePurpose } from '../tables';
import { guessCounter } from './guesses';

const CODE_LIFE_MS = 5 * MINUTE_MS;
const CODE_TRIES = 5;
/** After this, resending stops and the user starts again from the password. */
const CHALLENGE_LIFE_MS = 30 * MINUTE_MS;

export interface CodeRequest<Context = unknown> {
  phone: string;
  purpose: CodePurpose;
  /** Kept encrypted, and handed back for the right code. */
  context: Context;
  /** Sent in place of the code, so that the API's reply never shows who is registered. */
  textInstead?: string;
}

/** Resending keeps the challenge's id, so a reply lost on the way strands nobody. */
export type StartedChallenge = Pick<ChallengeRow, 'id' | 'createdAt'>;

export const codeMacOf = (keys: Keyring, challengeId: string, code: string): string =>
  keys.mac(`code:${challengeId}`, code);

export const sealRequest = (keys: Keyring, challengeId: string, request: CodeRequest): string =>
  keys.seal(`challenge:${challengeId}`, request);

export const openRequest = <Context>(
  keys: Keyring,
  { id, sealedContext }: Pick<ChallengeRow, 'id' | 'sealedContext'>,
): CodeRequest<Context> | undefined => keys.open(`challenge:${id}`, sealedContext);

const countGuess = guessCounter({
  table: 'sms_challenges',
  column: 'tries',
  where: 'id = subject::uuid AND code_mac = checked_against',
  attempts: CODE_TRIES,
});

const expired = (): Refusal =>
  refused('code_expired', 'That code no longer works. Ask for a new one.', { field: 'code' });

export async function findResendable(
  { db, keys, clock }: Deps<'db' | 'keys' | 'clock'>,
  challengeId: string,
): Promise<{ request: CodeRequest; challenge: StartedChallenge }> {
  const challenge = await db
    .selectFrom('smsChallenges')
    .select(['id', 'sealedContext', 'createdAt'])
    .where('id', '=', challengeId)
    .where('createdAt', '>', after(clock.now(), -CHALLENGE_LIFE_MS))
    .executeTakeFirst();
  const request = challenge && openRequest(keys, challenge);
  if (!request) throw refused('challenge_expired', 'That took too long. Please start again.');
  return { request, challenge };
}

/** Uses up the code, and gives back the request that it was sent for. */
export async function redeemCode<Context>(
  { db, keys, clock }: Deps<'db' | 'keys' | 'clock'>,
  purposes: CodePurpose[],
  { challengeId, code }: Challenge & { code: string },
): Promise<CodeRequest<Context>> {
  const row = await db
    .selectFrom('smsChallenges')
    .select(['id', 'codeMac', 'sealedContext'])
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
  const request = openRequest<Context>(keys, row);
  if (!used.numDeletedRows || !request) throw expired();
  return request;
}

/** For a signed-in user, who has one code of each purpose at a time. */
export async function redeemLatestCode<Context>(
  deps: Deps<'db' | 'keys' | 'clock'>,
  phone: string,
  purpose: CodePurpose,
  code: string,
): Promise<CodeRequest<Context>> {
  const challenge = await deps.db
    .selectFrom('smsChallenges')
    .select('id as challengeId')
    .where('phone', '=', phone)
    .where('purpose', '=', purpose)
    .executeTakeFirst();
  if (!challenge) throw expired();
  return redeemCode(deps, [purpose], { ...challenge, code });
}

export const challengeExpiry = expiry({
  table: 'sms_challenges',
  since: 'requested_at',
  keepMs: CHALLENGE_LIFE_MS,
});
