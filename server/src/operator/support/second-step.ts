// From an agent's right password to their right code.
import { after, MINUTE_MS } from '@money-transfer/core/common/time';
import { countOf } from '@money-transfer/core/common/words';
import { transact } from '../../platform/db/contention';
import type { Db } from '../../platform/db/database';
import { Refusal, refused } from '../../platform/http/refusal';
import { newId } from '../../platform/ids';
import type { Deps } from '../../platform/platform';
import { recordAudit } from '../audit/log';
import { checkPassword, sessionToken } from './agent-sessions';
import { actorOf } from './agents';
import { newTotpSecret, tryCode, type CodeResult } from './authenticators';
import type { AgentRow } from './tables';

/** Long enough to install an authenticator app. */
const STEP_LIFE_MS = 15 * MINUTE_MS;
const PURPOSE = 'console-second-step';

type StepDeps = Deps<'db' | 'keys' | 'clock'>;

interface Step {
  sessionId: string;
  /** New at each sign-in, so that a secret which someone only looked at is never the one enrolled. */
  offered: string;
}

/** Gives a token that opens the page for the code, and nothing else. */
export async function startSignIn(
  deps: StepDeps,
  email: string,
  password: string,
): Promise<string> {
  const { id: agentId } = await checkPassword(deps, email, password);
  const step: Step = { sessionId: newId(), offered: newTotpSecret() };
  const now = deps.clock.now();
  await deps.db
    .insertInto('agentSessions')
    .values({ id: step.sessionId, agentId, awaitsCode: true, lastSeen: now, createdAt: now })
    .execute();
  return deps.keys.seal(PURPOSE, step);
}

function waitingAgent(db: Db, now: Date, { sessionId }: Step): Promise<AgentRow | undefined> {
  return db
    .selectFrom('agentSessions as session')
    .innerJoin('agents', 'agents.id', 'agentId')
    .selectAll('agents')
    .where('session.id', '=', sessionId)
    .where('awaitsCode', '=', true)
    .where('session.createdAt', '>', after(now, -STEP_LIFE_MS))
    .where('disabledAt', 'is', null)
    .$if(db.isTransaction, (query) => query.forNoKeyUpdate(['agents', 'session']).noWait())
    .executeTakeFirst();
}

/** Who is half signed in, with a secret to enrol if they have none. Undefined once it has lapsed. */
export async function readSecondStep(
  { db, keys, clock }: StepDeps,
  token = '',
): Promise<{ email: string; newSecret?: string } | undefined> {
  const step = keys.open<Step>(PURPOSE, token);
  const agent = step && (await waitingAgent(db, clock.now(), step));
  if (!step || !agent) return undefined;
  return { email: agent.email, newSecret: agent.sealedTotpSecret ? undefined : step.offered };
}

function refusalFor(result: Exclude<CodeResult, { outcome: 'right' }>): Refusal {
  if (result.outcome === 'locked') {
    const wait = countOf(result.minutesLeft, 'minute');
    const message = `Too many wrong codes. Sign in again in ${wait}, or ask your operator to reset your authenticator.`;
    return new Refusal(423, 'locked', message);
  }
  const cause = result.wasUsed
    ? 'That code has been used. Wait for the next one.'
    : 'That code is wrong. Type the one that the app shows now.';
  const left = countOf(result.attemptsLeft, 'attempt');
  return refused('wrong_code', `${cause} ${left} left.`, { field: 'code' });
}

/** Gives the token that the agent's cookie holds, or undefined if the sign-in has lapsed. */
export async function finishSignIn(
  deps: StepDeps,
  code: string,
  token = '',
): Promise<string | undefined> {
  const { db, keys, clock } = deps;
  const step = keys.open<Step>(PURPOSE, token);
  if (!step) return undefined;

  const result = await transact(db, async (tx) => {
    const now = clock.now();
    const agent = await waitingAgent(tx, now, step);
    if (!agent) return undefined;
    const audit = (action: string): Promise<void> =>
      recordAudit(tx, now, { actor: actorOf(agent), action, subject: agent.email });

    const tried = await tryCode(deps, tx, agent, { code, offered: step.offered });
    if (tried?.outcome === 'locked' && tried.byThisGuess) await audit('agent.lock_out');
    if (tried?.outcome !== 'right') return tried;
    await tx
      .updateTable('agentSessions')
      .set({ awaitsCode: false, lastSeen: now })
      .where('id', '=', step.sessionId)
      .execute();
    if (!agent.sealedTotpSecret) await audit('agent.enrol');
    await audit('agent.sign_in');
    return tried;
  });
  if (result && result.outcome !== 'right') throw refusalFor(result);
  return result && sessionToken(keys, step.sessionId);
}
