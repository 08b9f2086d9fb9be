import { hashSecret } from '../../identity/auth/hashing';
import { transact } from '../../platform/db/contention';
import type { Tx } from '../../platform/db/database';
import { newId } from '../../platform/ids';
import type { Deps } from '../../platform/platform';
import { recordAudit } from '../audit/log';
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
  const fields = { name, passwordHash: await hashSecret(keys, 'password', password) };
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

export const disableAgent = (
  { db, clock }: Deps<'db' | 'clock'>,
  actor: string,
  email: string,
): Promise<void> =>
  transact(db, async (tx) => {
    const agent = await tx
      .updateTable('agents')
      .set({ disabledAt: clock.now() })
      .where('email', '=', email)
      .returning('id')
      .executeTakeFirst();
    if (!agent) throw new Error(`No agent has the address ${email}.`);
    await endSignIns(tx, agent.id);
    await recordAudit(tx, clock.now(), { actor, action: 'agent.disable', subject: email });
  });

/** Makes the demo's one agent, or gives it this run's password. */
export async function keepDemoAgent(
  { db, keys, clock }: Deps<'db' | 'keys' | 'clock'>,
  password: string,
): Promise<Omit<NewAgent, 'name'>> {
  const email = 'agent@example.com';
  const passwordHash = await hashSecret(keys, 'password', password);
  await db
    .insertInto('agents')
    .values({ id: newId(), email, name: 'Ngozi', passwordHash, createdAt: clock.now() })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ passwordHash }))
    .execute();
  return { email, password };
}
