import { accept, reject, withoutInvisibles, type Reading } from '../common/reading';

export const KOBO_PER_NAIRA = 100;

/** The largest amount any input may carry: far above every limit, far below unsafe integers. */
export const MAX_AMOUNT_KOBO = 1_000_000_000_000;

export const naira = (wholeNaira: number): number => wholeNaira * KOBO_PER_NAIRA;

/** 123456 is "₦1,234.56". */
export function formatNaira(amountKobo: number): string {
  const digits = String(Math.abs(amountKobo)).padStart(3, '0');
  const whole = digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, ',');
  return `${amountKobo < 0 ? '-' : ''}₦${whole}.${digits.slice(-2)}`;
}

/** For sentences and chips: 50000 is "₦500", and kobo show only when there are some. */
export const formatNairaShort = (amountKobo: number): string =>
  formatNaira(amountKobo).replace(/\.00$/, '');

const AMOUNT = /^(\d*|[1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/;

/** Reads "1500", "1,500.50", "₦1,500" or "N1500" into kobo. */
export function readAmount(typed: string): Reading<number> {
  const bare = withoutInvisibles(typed.normalize('NFKC'))
    .trim()
    .replace(/^(₦|NGN|N|#)\s*|\s*(naira|NGN)$/gi, '')
    .replace(/(\d)\s(?=\d{3}\b)/g, '$1,');
  if (bare === '') return reject('Enter an amount.');

  const [matched, whole = '', fraction = ''] = AMOUNT.exec(bare) ?? [];
  if (!matched || whole + fraction === '') {
    return reject(
      /^[\d,.]*\d,[\d,.]*$/.test(bare)
        ? `The comma in ${bare} is unclear. Use a dot before kobo, like 1,500.50.`
        : 'Enter the amount in digits, like 1,500.',
    );
  }
  if (fraction.length > 2) return reject('Use at most two digits after the dot, like 1,500.50.');

  const amountKobo = Number(whole.replace(/,/g, '') + fraction.padEnd(2, '0'));
  if (amountKobo === 0) return reject('Enter an amount above zero.');
  return amountKobo > MAX_AMOUNT_KOBO ? reject('That amount is too large.') : accept(amountKobo);
}

/** Rounds down, in integers: floating point pays a kobo short on ₦1,639 at 0.70. */
export const applyRate = (amountKobo: number, rateBasisPoints: number): number =>
  Number((BigInt(amountKobo) * BigInt(rateBasisPoints)) / 10_000n);

export const sumKobo = (amountsKobo: number[]): number =>
  amountsKobo.reduce((total, amount) => total + amount, 0);
