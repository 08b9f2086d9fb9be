// How a holder's corrections change their notes. A `sameAs` never leads on to another.
import type { MerchantNote } from './api';
import { areSpeltAlike } from './likeness';
import { isSameMerchant, readsAs, standIn } from './merchant';

export function withName(notes: MerchantNote[], merchant: string, name: string): MerchantNote[] {
  const main = standIn(merchant, notes);
  const others = notes.filter((note) => !note.name || !readsAs(note.merchant, main, notes));
  return [...others, { merchant: main, name }];
}

/** `merchant`, and all that was joined to it, take the name of `other`. */
export function withJoined(notes: MerchantNote[], merchant: string, other: string): MerchantNote[] {
  if (isSameMerchant(merchant, other, notes)) return notes;
  const [from, sameAs] = [standIn(merchant, notes), standIn(other, notes)];
  const moved = notes.map((note) =>
    note.sameAs && readsAs(note.sameAs, from, notes) ? { ...note, sameAs } : note,
  );
  return [...moved, { merchant: from, sameAs }];
}

/** Makes `merchant` a merchant of its own, which no merchant id joins to another again. */
export function withSeparated(
  notes: MerchantNote[],
  merchant: string,
  other: string,
): MerchantNote[] {
  if (!isSameMerchant(merchant, other, notes)) return notes;
  const isJoined = !readsAs(merchant, other, notes);
  const leaves = (note: MerchantNote): boolean =>
    isJoined ? readsAs(note.merchant, merchant, notes) : areSpeltAlike(note.merchant, merchant);
  // What was noted under the name that leaves stays with the merchant that it leaves.
  const kept = notes.flatMap((note): MerchantNote | [] => {
    if (note.sameAs && readsAs(note.sameAs, merchant, notes) && isJoined) {
      return readsAs(note.merchant, other, notes) ? [] : { ...note, sameAs: other };
    }
    if (note.sameAs && areSpeltAlike(note.sameAs, merchant)) return { ...note, sameAs: other };
    if (note.apart || !leaves(note)) return note;
    return isJoined ? (note.sameAs ? [] : note) : { ...note, merchant: other };
  });
  return [...kept, isJoined ? { merchant, unjoined: true } : { merchant, apart: true }];
}
