import { post } from '../../../money/ledger/post';
import { stored } from '../../../money/payment-kind';
import type { Tx } from '../../../platform/db/database';
import { newId } from '../../../platform/ids';
import { runSoon } from '../../../platform/jobs/scheduled';
import { addActivity } from '../book';
import { startClosing } from '../manage/actions';
import { CLOSURES_JOB } from '../manage/closing';
import { lockCard, saveCards, type Card } from '../store';
import { forgetDecline } from '../usage';
import { handOverSubscriptions } from './handovers';

/** Its holds move too, so that their captures and releases find them on the new card. */
async function moveMoney(tx: Tx, now: Date, old: Card, successor: Card): Promise<void> {
  const amountKobo = Math.abs(old.availableKobo);
  // A capture may have left the old card owing while the new one was being made.
  const [from, to] = old.availableKobo < 0 ? [successor, old] : [old, successor];
  await post(tx, now, old.userId, {
    id: newId(),
    moves: [
      { from: { card: from.id }, to: { card: to.id }, amountKobo },
      { from: { cardHold: old.id }, to: { cardHold: successor.id }, amountKobo: old.heldKobo },
    ],
  });
  await tx
    .updateTable('cardAuthorisations')
    .set({ cardId: successor.id })
    .where('cardId', '=', old.id)
    // A late void would give a single use back if it did not find what had been captured.
    .where((row) =>
      row('heldKobo', '>', 0).or('id', '=', old.usage.singleUse?.authorisationId ?? ''),
    )
    .execute();
  await addActivity(tx, now, from, { kind: 'moved_out', amountKobo });
  await addActivity(tx, now, to, { kind: 'moved_in', amountKobo });
}

/** Runs in the commit that makes the new card. Using up a limit or a single use carries over too. */
export async function takeOver(tx: Tx, now: Date, oldId: string, newCardId: string): Promise<void> {
  const old = stored(await lockCard(tx, oldId));
  const successor = stored(await lockCard(tx, newCardId));
  // An order that was wrongly called failed can be recovered after another has replaced the card.
  if (old.replacedBy) return;

  const { closingSince, opening, ...usage } = old.usage;
  Object.assign(successor, { name: old.name, colour: old.colour, controls: old.controls });
  successor.usage = { ...usage, wrongCodes: 0, declinesInARow: 0 };
  forgetDecline(successor.usage);
  await handOverSubscriptions(tx, now, old, successor);
  await moveMoney(tx, now, old, successor);

  if (old.status !== 'terminated') startClosing(old, now);
  await saveCards(tx, [old, successor]);
  await tx
    .updateTable('cards')
    .set({ replacedBy: successor.id })
    .where('userId', '=', old.userId)
    .where((card) => card('id', '=', old.id).or('replacedBy', '=', old.id))
    .execute();
  await runSoon(tx, now, CLOSURES_JOB);
}
