import type { Credit, Handover } from '@money-transfer/core/alerts/credits/api';
import { transactInTurn } from '../../platform/db/in-turn';
import type { Deps } from '../../platform/platform';
import { readCredit } from './read';

/** The first mark stands, since it is the answer to a second showing. A later one changes the note. */
export function handOver(
  { db, clock }: Deps<'db' | 'clock'>,
  userId: string,
  creditId: string,
  { by, note }: { by: Handover['by']; note?: string },
): Promise<Credit> {
  return transactInTurn(db, userId, async (tx) => {
    await readCredit(tx, userId, creditId);
    const mark = { handedOverAt: clock.now(), handedOverBy: by, note: note || null };
    await tx
      .insertInto('creditHandovers')
      .values({ transactionId: creditId, userId, ...mark })
      .onConflict((conflict) =>
        note === undefined
          ? conflict.doNothing()
          : conflict.column('transactionId').doUpdateSet({ note: mark.note }),
      )
      .execute();
    return readCredit(tx, userId, creditId);
  });
}

export function undoHandover(
  { db }: Deps<'db'>,
  userId: string,
  creditId: string,
): Promise<Credit> {
  return transactInTurn(db, userId, async (tx) => {
    const credit = await readCredit(tx, userId, creditId);
    await tx.deleteFrom('creditHandovers').where('transactionId', '=', creditId).execute();
    return { ...credit, handover: null };
  });
}
