import type { Deps } from '../../../platform/platform';
import { recordAudit } from '../../audit/log';
import { actorOf, type Agent } from '../agents';

/** Await it before reading: what could not be recorded is not shown. */
export const auditView = (
  { db, clock }: Deps<'db' | 'clock'>,
  agent: Agent,
  action: string,
  subject: string,
): Promise<void> => recordAudit(db, clock.now(), { actor: actorOf(agent), action, subject });
