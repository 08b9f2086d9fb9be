import { after, HOUR_MS, MINUTE_MS } from '@money-transfer/core/common/time';
import { countOf } from '@money-transfer/core/common/words';
import { hashSecret, secretMatches, usesOldKey } from '../../identity/auth/hashing';
import { transact } from '../../platform/db/contention';
import { only, statement } from '../../platform/db/statement';
import { Refusal, refused } from '../../platform/http/refusal';
import { newId } from '../../platform/ids';
import type { Deps, Platform } from '../../platform/platform';
import { recordAudit } from '../audit/log';
import { actorOf, type Agent } from './agents';

const MAX_TRIES = 5;
const LOCK_MS = 15 * MINUTE_MS;
const IDLE_MS = HOUR_MS;
const SESSION_LIFE_MS = 12 * HOUR_MS;
const PURPOSE = 'console';

// A try is counted before it is judged, so parallel guesses cannot outrun the lockout.
const countTry = statement<{ tries: number; forgottenAt: Date }>(`
  INSERT INTO agent_sign_in_tries AS past (email, tries, forgotten_at) VALUES ($1, 1, $3)
  ON CONFLICT (email) DO UPDATE SET
    tries = CASE WHEN past.forgotten_at > $2 THEN past.tries + 1 ELSE 1 END,
    forgotten_at =
      CASE WHEN past.forgotten_at > $2 AND past.tries >= $4 THEN past.forgotten_at ELSE $3 END
  RETURNING tries, forgotten_at`);

function lockedOut(waitMs: number): Refusal {
  const wait = countOf(Math.ceil(waitMs / MINUTE_MS), 'minute');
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
  const passwordHash = await hashSecret(keys, 'password', password);
  const isRight = await secretMatches(keys, agent?.passwordHash ?? passwordHash, password);
  if (!agent || !isRight) return undefined;
  if (usesOldKey(keys, agent.passwordHash)) {
    await db
      .updateTable('agents')
      .set({ passwordHash })
      .where('passwordHash', '=', agent.passwordHash)
      .execute();
  }
  return agent;
}

/** Gives the token that the agent's cookie holds. */
export async function signIn(deps: Platform, email: string, password: string): Promise<string> {
  const { db, keys, clock } = deps;
  const now = clock.now();
  const { tries, forgottenAt } = only(
    await countTry(db, email, now, after(now, LOCK_MS), MAX_TRIES),
  );
  const agent = tries <= MAX_TRIES && (await findByPassword(deps, email, password));
  if (!agent) {
    if (tries >= MAX_TRIES) throw lockedOut(forgottenAt.getTime() - now.getTime());
    throw refused('wrong_password', 'That email address and password do not match.');
  }

  const id = newId();
  await transact(db, async (tx) => {
    await tx
      .insertInto('agentSessions')
      .values({ id, agentId: agent.id, lastSeen: now, createdAt: now })
      .execute();
    await tx.deleteFrom('agentSignInTries').where('email', '=', email).execute();
    await recordAudit(tx, now, { actor: actorOf(agent), action: 'agent.sign_in', subject: email });
  });
  return keys.sign(PURPOSE, id);
}

const touchSession = statement<Agent>(`
  UPDATE agent_sessions AS session SET last_seen = $2 FROM agents
  WHERE session.id = $1 AND agents.id = agent_id AND disabled_at IS NULL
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

export async function dropEndedSignIns({ db, clock }: Deps<'db' | 'clock'>): Promise<void> {
  const now = clock.now();
  const oldest = after(now, -SESSION_LIFE_MS);
  await db.deleteFrom('agentSessions').where('createdAt', '<', oldest).execute();
  await db.deleteFrom('agentSignInTries').where('forgottenAt', '<', now).execute();
}
