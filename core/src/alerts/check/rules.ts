import { accept, reject, withoutInvisibles, type Reading } from '../../common/reading';
import { HOUR_MS } from '../../common/time';
import { readAmount } from '../../money/naira';

const CHECKED_TEXT_MAX_LENGTH = 1_000;

/** An older credit is unlikely to be from the customer who is at the counter. */
export const RECENT_MS = HOUR_MS;

/** Refuses only what "not yet" would be a false answer to. */
export function readCheckedText(typed: string): Reading<string> {
  const text = withoutInvisibles(typed).trim();
  if (text === '') return reject('Type an amount or a name, or paste the message.');
  if (text.length > CHECKED_TEXT_MAX_LENGTH)
    return reject('That is too long. Paste one message only.');
  if (/^(?=.*\d)(?=.*[a-f])[\da-f-]{1,7}$/i.test(text))
    return reject('Type at least the first 8 characters of the reference.');
  const amount = /^[₦n#]?\d+[,.][\d,.]*\d$/i.test(text) && readAmount(text);
  return amount && !amount.ok ? amount : accept(text);
}
