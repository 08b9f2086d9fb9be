// How the test shop's merchant looks to an issuer, and what its prices come to.
import { randomInt } from 'node:crypto';
import type { OriginalAmount } from '@money-transfer/core/cards/api';
import { readAmount } from '@money-transfer/core/money/naira';
import { accept, type Reader } from '@money-transfer/core/common/reading';
import { numberFrom } from '../people';

const KOBO_PER_CENT = 1_500;
const RATE_DRIFT = 30;
const DOLLARS = /^\s*(?:US\$|\$|USD)|(?:\$|USD)\s*$/i;

export interface Price {
  inDollars: boolean;
  /** Kobo or cents. */
  amountMinor: number;
}

export const readPrice: Reader<Price> = (text) => {
  const reading = readAmount(text.replace(DOLLARS, ''));
  return reading.ok
    ? accept({ inDollars: DOLLARS.test(text), amountMinor: reading.value })
    : reading;
};

/** The naira moves a little between one dollar charge and the next. */
export function billed({ inDollars, amountMinor }: Price): {
  amountKobo: number;
  original?: OriginalAmount;
} {
  if (!inDollars) return { amountKobo: amountMinor };
  const rate = KOBO_PER_CENT + randomInt(-RATE_DRIFT, RATE_DRIFT + 1);
  return { amountKobo: amountMinor * rate, original: { currency: 'USD', amountMinor } };
}

const orderCode = (): string =>
  Array.from(
    { length: 3 },
    () => `${randomInt(10)}${'BCDFGHKMPQRX'[randomInt(12)]}${randomInt(10)}`,
  ).join('');

/** A new order code on every charge: behind a processor at home, and with a phone number abroad. */
export const noisyDescriptor = (name: string, isForeign: boolean): string =>
  isForeign
    ? `${name.toUpperCase()}*${orderCode()} 866-555-01${randomInt(10, 100)} CA`
    : `PAYSTACK*${name.toUpperCase()} ${orderCode()} LAGOS NG`;

export const merchantIdOf = (name: string): string =>
  `SBX${numberFrom(`merchant/${name.toLowerCase()}`, 10 ** 9)}`;
