import { after, HOUR_MS, MINUTE_MS } from '@money-transfer/core/common/time';
import { countOf } from '@money-transfer/core/common/words';
import { guessCounter } from '../../identity/auth/guesses';
import { hashPassword, secretMatches, needsRehash } from '../../identity/auth/hashing';
import { statement } from '../../platform/db/statement';
import { Refusal, refused } from '../../platform/http/refusal';
import { expiry } from '../../platform/jobs/expiry';
import type { Keyring } from '../../platform/keyring';
import type { Deps } from '../../platform/platform';
import type { Agent } from './agents';

const LOCK_MS = 15 * MINUTE_MS;
const IDLE_MS = HOUR_MS;
const SESSION_LIFE_MS = 12 * HOUR_MS;
const PURPOSE = 'console';

const countGuess = guessCounter({
  table: 'agent_sign_in_tries',
  column: 'tries',
  where: 'email = subject',
  attempts: 5,
  lockMs: LOCK_MS,
});

// Any address gets a row, which is forgotten once it has not been tried for as long as a lockout.
const rememberAddress = statement(`
  INSERT INTO agent_sign_in_tries AS past (email, tries, forgotten_at) VALUES ($1, 0, $3)
  ON CONFLICT (email) DO UPDATE SET
    forgotten_at = $3, tries = CASE WHEN past.forgotten_at > $2 THEN past.tries ELSE 0 END`);

function lockedOut(minutesLeft: number): Refusal {
  const wait = countOf(minutesLeft, 'minute');
  return new Refusal(423, 'locked', `Too many wrong passwords. Try again in ${wait}.`);
}

async function findByPassword(
  { db, keys }: Deps<'db' | 'keys'>,
  email: string,
  password: string,
): Promise<Agent | undefined> {
  const agent = await db
    .selectFrom('agents')
    .selectAll()
    .where('email', '=', email)
    .where('disabledAt', 'is', null)
    .executeTakeFirst();
  // Hashed for a stranger too, so that the time taken does not tell who is an agent.
  const passwordHash = await hashPassword(keys, password);
  const isRight = await secretMatches(keys, agent?.passwordHash ?? passwordHash, password);
  if (!agent || !isRight) return undefined;
  if (needsRehash(keys, agent.passwordHash)) {
    await db
      .updateTable('agents')
      .set({ passwordHash })
      .where('passwordHash', '=', agent.passwordHash)
      .execute();
  }
  return agent;
}

export async function checkPassword(
  deps: Deps<'db' | 'keys' | 'clock'>,
  email: string,
  password: string,
): Promise<Agent> {
  const { db, clock } = deps;
  const agent = await findByPassword(deps, email, password);
  const now = clock.now();
  await rememberAddress(db, email, now, after(now, LOCK_MS));
  const result = await countGuess(deps, { subject: email, isRight: agent !== undefined });
  if (result?.outcome === 'locked') throw lockedOut(result.minutesLeft);
  if (!agent || !result) {
    throw refused(
      'wrong_password',
      'That email address and password do not match. Try again, or ask your operator for a new password.',
    );
  }
  return agent;
}

/** What the agent's cookie holds. */
export const sessionToken = (keys: Keyring, sessionId: string): string =>
  keys.sign(PURPOSE, sessionId);

const touchSession = statement<Agent>(`
  UPDATE agent_sessions AS session SET last_seen = $2 FROM agents
  WHERE session.id = $1 AND agents.id = agent_id AND disabled_at IS NULL AND NOT awaits_code
    AND last_seen > $3 AND session.created_at > $4
  RETURNING agents.id, email, name`);

export async function signedInAgent(
  { db, keys, clock }: Deps<'db' | 'keys' | 'clock'>,
  token = '',
): Promise<Agent | undefined> {
  const [id] = keys.verify(PURPOSE, token) ?? [];
  if (!id) return undefined;
  const now = clock.now();
  return (await touchSession(db, id, now, after(now, -IDLE_MS), after(now, -SESSION_LIFE_MS)))[0];
}

export async function signOut({ db, keys }: Deps<'db' | 'keys'>, token = ''): Promise<void> {
  const [id] = keys.verify(PURPOSE, token) ?? [];
  if (id) await db.deleteFrom('agentSessions').where('id', '=', id).execute();
}

export const signInExpiries = [
  expiry({ table: 'agent_sessions', since: 'created_at', keepMs: SESSION_LIFE_MS }),
  expiry({ table: 'agent_sign_in_tries', since: 'forgotten_at', keepMs: 0 }),
];
