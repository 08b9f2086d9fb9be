import type { Services } from '../../../app/services';
import { actorOf, type Agent } from '../agents';
import { recordAudit } from '../../audit/log';

/** Await it before reading: what could not be recorded is not shown. */
export const recordLook = (
  { db, clock }: Services,
  agent: Agent,
  action: string,
  subject: string,
): Promise<void> => recordAudit(db, clock.now(), { actor: actorOf(agent), action, subject });
