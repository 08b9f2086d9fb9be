import { DELIVERED, Report } from '@money-transfer/core/partners/orders';
import type { MoneyDeps } from '../../money/deps';
import { resolveFlag } from '../../money/flags/raise';
import type { FlagRow } from '../../money/flags/tables';
import { lockWallet } from '../../money/ledger/lock';
import { transact } from '../../platform/db/contention';
import type { Db } from '../../platform/db/database';
import { recordAudit } from '../audit/log';
import type { AuditNote } from '../audit/note';
import type { Decision } from './decision';
import { orderBehind } from './recoveries';
import { resolverOf } from './resolvers';

async function requireOpenFlag(db: Db, id: string): Promise<FlagRow> {
  const flag = await db
    .selectFrom('flags')
    .selectAll()
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirst();
  if (!flag) throw new Error(`There is no flagged item ${id}.`);
  if (flag.resolvedAt) throw new Error(`That item has been ended already: ${flag.resolution}`);
  return flag;
}

/** A user who is charged after all must get their token or code, which only the partner has. */
async function withDelivery(deps: MoneyDeps, id: string, decision: Decision): Promise<Decision> {
  if (decision.action !== 'recover' || decision.delivery) return decision;
  const order = await orderBehind(deps, await requireOpenFlag(deps.db, id));
  if (!order) return decision;
  const reply = await deps.partners.call({
    partner: order.partner,
    path: `/orders/${order.id}`,
    isQuery: true,
    expect: Report,
  });
  const isDelivered = reply.outcome === 'answered' && reply.body.code === DELIVERED;
  return isDelivered ? { ...decision, delivery: reply.body.delivery ?? {} } : decision;
}

/** Ends a flagged item once, in one commit with its money and its line in the audit log. */
export async function endFlag(
  deps: MoneyDeps,
  id: string,
  given: Decision,
  { actor, reason }: AuditNote,
): Promise<string> {
  const decision = await withDelivery(deps, id, given);
  return transact(deps.db, async (tx) => {
    const flag = await requireOpenFlag(tx, id);
    if (flag.userId) await lockWallet(tx, flag.userId);
    const now = deps.clock.now();
    const resolution = await resolverOf(flag.kind)({ deps, tx, now }, flag, decision);
    await resolveFlag(tx, now, id, resolution);
    await recordAudit(tx, now, {
      actor,
      action: `flag.${decision.action}`,
      subject: id,
      detail: { reason, resolution },
    });
    return resolution;
  });
}
