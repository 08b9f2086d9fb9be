// Whether two descriptors name one merchant. Joining two is the worse error, so doubt means no.
import { readDescriptor, type Descriptor } from './descriptor';
import { flat } from './name-words';

/** Card networks cut a descriptor at 22 to 25 characters, a processor's name included. */
const MIN_CUT_LENGTH = 12;
const MIN_NAME_LENGTH = 5;

function isCutFrom(short: Descriptor, long: Descriptor): boolean {
  const { key, words } = short;
  if (words.length < 2 || key.length < MIN_CUT_LENGTH || !long.key.startsWith(key)) return false;
  // At a word's end it may be a whole name: "Royal Gardens" is not "Royal Gardens Dental".
  return /\D$/.test(key) && flat(long.words.slice(0, words.length).join('')) !== key;
}

const withoutTown = ({ words, mayEndInTown }: Descriptor): string =>
  mayEndInTown ? flat(words.slice(0, -1).join('')) : '';

function differsByTown(one: Descriptor, other: Descriptor): boolean {
  const name = withoutTown(one);
  if (name.length < MIN_NAME_LENGTH) return false;
  return name === other.key || (one.words.length > 2 && name === withoutTown(other));
}

export function areAlike(first: string, second: string): boolean {
  const [one, other] = [readDescriptor(first), readDescriptor(second)];
  if (one.text === other.text) return true;
  if (one.key === other.key) {
    // Many firms share a short name: MAX.COM is not MAX.NG.
    const isShort = one.key.length < MIN_NAME_LENGTH;
    return !(isShort && one.domain && other.domain && one.domain !== other.domain);
  }
  if (one.key[0] !== other.key[0]) return false;
  return (
    isCutFrom(one, other) ||
    isCutFrom(other, one) ||
    differsByTown(one, other) ||
    differsByTown(other, one)
  );
}

export const areSpeltAlike = (one: string, other: string): boolean =>
  readDescriptor(one).spelling === readDescriptor(other).spelling;
