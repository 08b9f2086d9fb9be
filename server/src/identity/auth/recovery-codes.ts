// Anyone may ask for any number's recovery code, and only a number with a wallet is sent one. A
// queue sends it, so that neither the reply nor its timing depends on the wallet or the gateway.
import { setTimeout as sleep } from 'node:timers/promises';
import { after, SECOND_MS } from '@money-transfer/core/common/time';
import type { Challenge } from '@money-transfer/core/people/api/auth';
import { Refusal } from '../../platform/http/refusal';
import { leaseFrom } from '../../platform/jobs/lease';
import type { Job, Queue } from '../../platform/jobs/queue';
import type { Deps } from '../../platform/platform';
import type { ChallengeRow } from '../tables';
import {
  newChallengeRow,
  newCodeSms,
  RESEND_MS,
  storeRequest,
  textCode,
  updateRequest,
  type CodeDeps,
  type CodeSms,
} from './send-codes';
import { codeMacOf, openRequest, type CodeRequest, type StartedChallenge } from './sms-codes';

/** Every reply takes this long, which hides the little more work that a wallet causes. */
const REPLY_MS = 300;
const RETRY_MS = 2 * SECOND_MS;
const SMS_SEAL = 'recovery-sms';

/** The request's context is the user's id, if the number has a wallet. */
export async function queueRecoveryCode(
  deps: Deps<'db' | 'keys' | 'clock' | 'wakeUps'>,
  request: CodeRequest,
  challenge?: StartedChallenge,
): Promise<Challenge> {
  const replyTime = sleep(REPLY_MS);
  const row = {
    ...newChallengeRow(deps, request, challenge),
    // Kept until it is sent, so that a retry is the same message.
    sealedSms: deps.keys.seal(SMS_SEAL, newCodeSms()),
    dueAt: request.context ? deps.clock.now() : null,
  };
  await storeRequest(deps.db, row, row);
  deps.wakeUps.emit(recoveryCodeQueue.name);
  await replyTime;
  return { challengeId: row.id };
}

/** Gives what changes in the row. Its tries and times stay, since a guesser could see them. */
async function attempt(deps: CodeDeps, row: ChallengeRow): Promise<Partial<ChallengeRow>> {
  const { keys, clock } = deps;
  const ended = { dueAt: null, sealedSms: null };
  const request = openRequest(keys, row);
  const sms = keys.open<CodeSms>(SMS_SEAL, row.sealedSms ?? '');
  // By then the user can ask again, for a code with its whole life ahead of it.
  if (!request || !sms || clock.now() > after(row.requestedAt, RESEND_MS)) return ended;
  try {
    await textCode(deps, request, sms);
    return { ...ended, codeMac: codeMacOf(keys, row.id, request.textInstead ?? sms.code) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return error.status === 503 ? { dueAt: after(clock.now(), RETRY_MS) } : ended;
  }
}

export const recoveryCodeQueue: Queue<Job & ChallengeRow, CodeDeps> = {
  name: 'recovery-codes',
  lanes: () => ['recovery'],
  laneCapacity: 256,
  leaseMs: ({ partners }) => partners.timeoutMs + 5 * SECOND_MS,
  claim: leaseFrom({
    table: 'sms_challenges',
    lane: 'purpose',
    select: 'SELECT purpose AS lane, * FROM leased',
  }),
  run: async (deps, row) => updateRequest(deps.db, row, await attempt(deps, row)),
};
