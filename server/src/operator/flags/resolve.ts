import type { MoneyDeps } from '../../money/deps';
import { transact } from '../../platform/db/contention';
import { recordAudit } from '../audit/log';
import type { AuditNote } from '../audit/note';
import { ENDINGS, type Ending } from './resolutions';

/** Ends a flagged item once, in one commit with its money and its line in the audit log. */
export const endFlag = (
  deps: MoneyDeps,
  id: string,
  ending: Ending,
  { actor, reason }: AuditNote,
): Promise<string> =>
  transact(deps.db, async (tx) => {
    const flag = await tx
      .selectFrom('flags')
      .selectAll()
      .where('id', '=', id)
      .forUpdate()
      .executeTakeFirst();
    if (!flag) throw new Error(`There is no flagged item ${id}.`);
    if (flag.resolvedAt) throw new Error(`That item has been ended already: ${flag.resolution}`);

    const now = deps.clock.now();
    const resolution = await ENDINGS[flag.kind](deps, tx, flag, ending);
    await tx
      .updateTable('flags')
      .set({ resolvedAt: now, resolution })
      .where('id', '=', id)
      .execute();
    await recordAudit(tx, now, {
      actor,
      action: `flag.${ending.action}`,
      subject: id,
      detail: { reason, resolution },
    });
    return resolution;
  });
