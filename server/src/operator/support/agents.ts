import { hashPassword } from '../../identity/auth/hashing';
import { transact } from '../../platform/db/contention';
import type { Db, Tx } from '../../platform/db/database';
import { newId } from '../../platform/ids';
import type { Deps } from '../../platform/platform';
import { recordAudit, type AuditEntry } from '../audit/log';
import { codeAt, newTotpSecret, NOT_ENROLLED, sealTotpSecret } from './authenticators';
import type { AgentRow } from './tables';

export type Agent = Pick<AgentRow, 'id' | 'email' | 'name'>;

export interface NewAgent {
  email: string;
  /** Shown to customers beside the agent's replies. */
  name: string;
  password: string;
}

export const actorOf = ({ email }: Pick<Agent, 'email'>): string => `agent:${email}`;

async function endSignIns(tx: Tx, agentId: string): Promise<void> {
  await tx.deleteFrom('agentSessions').where('agentId', '=', agentId).execute();
}

/** Also brings back a disabled agent, with the new password. */
export async function createAgent(
  { db, keys, clock }: Deps<'db' | 'keys' | 'clock'>,
  actor: string,
  { email, name, password }: NewAgent,
): Promise<void> {
  const fields = { name, passwordHash: await hashPassword(keys, password) };
  await transact(db, async (tx) => {
    const agent = await tx
      .insertInto('agents')
      .values({ id: newId(), email, createdAt: clock.now(), ...fields })
      .onConflict((conflict) =>
        conflict
          .column('email')
          .doUpdateSet({ ...fields, disabledAt: null })
          .where('agents.disabledAt', 'is not', null),
      )
      .returning('id')
      .executeTakeFirst();
    if (!agent) {
      throw new Error(`${email} is already an agent. For a new password, disable them first.`);
    }
    await endSignIns(tx, agent.id);
    await tx.deleteFrom('agentSignInTries').where('email', '=', email).execute();
    await recordAudit(tx, clock.now(), { actor, action: 'agent.create', subject: email });
  });
}

/** Forgets the agent's authenticator and ends their sign-ins, beside any other change. */
const revoke = (
  db: Db,
  now: Date,
  entry: AuditEntry,
  change: Partial<AgentRow> = {},
): Promise<void> =>
  transact(db, async (tx) => {
    const agent = await tx
      .updateTable('agents')
      .set({ ...NOT_ENROLLED, ...change })
      .where('email', '=', entry.subject)
      .returning('id')
      .executeTakeFirst();
    if (!agent) throw new Error(`No agent has the address ${entry.subject}.`);
    await endSignIns(tx, agent.id);
    await recordAudit(tx, now, entry);
  });

export const disableAgent = (
  { db, clock }: Deps<'db' | 'clock'>,
  actor: string,
  email: string,
): Promise<void> =>
  revoke(
    db,
    clock.now(),
    { actor, action: 'agent.disable', subject: email },
    { disabledAt: clock.now() },
  );

/** The agent sets up a new one at their next sign-in. */
export const resetAuthenticator = (
  { db, clock }: Deps<'db' | 'clock'>,
  actor: string,
  email: string,
): Promise<void> => revoke(db, clock.now(), { actor, action: 'agent.reset', subject: email });

/** Makes the demo's one agent, or gives it this run's password and authenticator. */
export async function keepDemoAgent(
  { db, keys, clock }: Deps<'db' | 'keys' | 'clock'>,
  password: string,
): Promise<Omit<NewAgent, 'name'> & { totpSecret: string; currentCode: () => string }> {
  const email = 'agent@example.com';
  const passwordHash = await hashPassword(keys, password);
  const { id } = await db
    .insertInto('agents')
    .values({ id: newId(), email, name: 'Ngozi', passwordHash, createdAt: clock.now() })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ passwordHash }))
    .returning('id')
    .executeTakeFirstOrThrow();
  const totpSecret = newTotpSecret();
  await db
    .updateTable('agents')
    .set({ ...NOT_ENROLLED, sealedTotpSecret: sealTotpSecret(keys, id, totpSecret) })
    .where('id', '=', id)
    .execute();
  return { email, password, totpSecret, currentCode: () => codeAt(totpSecret, clock.now()) };
}
