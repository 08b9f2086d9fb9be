import { formatNaira, readAmount } from '@money-transfer/core/money/naira';

/**
 * A vendor's "1,099.90" or 1099.9 as 109990, with no floating-point error. What is not a whole number
 * of kobo gives NaN, which the wallet refuses: it skips that offer alone.
 */
export function toKobo(naira: string | number): number {
  const [, sign, digits = ''] = /^\s*(-?)(.*?)\s*$/s.exec(String(naira)) ?? [];
  if (/^0+(\.0*)?$/.test(digits)) return 0;
  const reading = readAmount(digits.replace(/(\.\d\d)0+$/, '$1'));
  if (!reading.ok) return NaN;
  return sign ? -reading.value : reading.value;
}

/** 109990 as "1099.90". */
export const toNaira = (amountKobo: number): string => formatNaira(amountKobo).replace(/[₦,]/g, '');
