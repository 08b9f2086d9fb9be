/** What a person typed, read into a clean value or a message that names the problem. */
export type Reading<Value> = { ok: true; value: Value } | { ok: false; message: string };

export type Reader<Value> = (typed: string) => Reading<Value>;

export const accept = <Value>(value: Value): Reading<Value> => ({ ok: true, value });

export const reject = (message: string): Reading<never> => ({ ok: false, message });

// Zero-width and direction marks ride along when text is pasted from a chat or a contact card.
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

export const withoutInvisibles = (typed: string): string => typed.replace(INVISIBLE, '');

/** Drops what people put between digits: spaces, dashes, dots and brackets. */
export const withoutSeparators = (typed: string): string =>
  withoutInvisibles(typed.normalize('NFKC')).replace(/\u200c|\u200d|[\s().\u2010-\u2015-]/g, '');
