import { formatNairaShort } from '../../money/naira';
import type { OriginalAmount } from '../api';
import type { Price } from './api';

const SIGNS: Record<string, string> = { USD: '$', EUR: '€', GBP: '£' };
/** ISO 4217's currencies whose smallest unit is not a hundredth. */
const NO_DECIMALS = /BIF|CLP|DJF|GNF|ISK|JPY|KMF|KRW|PYG|RWF|UGX|VND|VUV|XAF|XOF|XPF/;
const THREE_DECIMALS = /BHD|IQD|JOD|KWD|LYD|OMR|TND/;

/** "$9.99", or "ZAR 99.00". */
export function formatOriginal({ currency, amountMinor }: OriginalAmount): string {
  const decimals = NO_DECIMALS.test(currency) ? 0 : THREE_DECIMALS.test(currency) ? 3 : 2;
  const figure = (amountMinor / 10 ** decimals).toFixed(decimals);
  return (SIGNS[currency] ?? `${currency} `) + figure.replace(/(?<!\.\d*)\B(?=(\d{3})+\b)/g, ',');
}

/** "₦4,400", or "$9.99 (₦15,200)". */
export const formatPrice = ({ amountKobo, original }: Price): string =>
  original
    ? `${formatOriginal(original)} (${formatNairaShort(amountKobo)})`
    : formatNairaShort(amountKobo);

/** Issuers give an original amount for naira charges too. */
export const priceOf = (charge: {
  amountKobo: number;
  original?: OriginalAmount | null;
}): Price => ({
  amountKobo: charge.amountKobo,
  original:
    charge.original?.amountMinor && charge.original.currency !== 'NGN' ? charge.original : null,
});

/** With only one foreign price to go by, this much is put down to the rate. */
const RATE_SWING = 0.1;

/** 1 when the two are one price, and 1.25 when `price` is a quarter more than `before`. */
export function priceRatio(price: Price, before: Price): number {
  if (price.original && price.original.currency === before.original?.currency) {
    return price.original.amountMinor / before.original.amountMinor;
  }
  const ratio = price.amountKobo / before.amountKobo;
  return (price.original ?? before.original) && Math.abs(ratio - 1) <= RATE_SWING ? 1 : ratio;
}

export const isSamePrice = (price: Price, other: Price | null): boolean =>
  other !== null && priceRatio(price, other) === 1;
