import { createHash } from 'node:crypto';

const FIRST_NAMES = ['ADAEZE', 'BABATUNDE', 'CHINEDU', 'FOLASADE', 'HAUWA', 'IBRAHIM', 'NGOZI'];
const MIDDLE_NAMES = ['AMINA', 'EFE', 'IFEOMA', 'KEHINDE', 'OLUWASEUN', 'UCHE'];
const LAST_NAMES = ['ABUBAKAR', 'ADEYEMI', 'BALOGUN', 'DANJUMA', 'EKPO', 'NWOSU', 'OKAFOR', 'TARI'];

/** A whole number below `limit` that is always the same for the same seed. */
export const numberFrom = (seed: string, limit: number): number =>
  createHash('sha256').update(seed).digest().readUIntBE(0, 6) % limit;

/** The made-up holder of an account, smartcard or meter: the same number, the same name. */
export const holderOf = (number: string): string =>
  [FIRST_NAMES, MIDDLE_NAMES, LAST_NAMES]
    .map((names, place) => names[numberFrom(`${place}/${number}`, names.length)])
    .join(' ');
