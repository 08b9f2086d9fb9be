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

const CURRENCY = /^(?:₦|=n=|ngn|n|#)\s*|\s*(?:₦|naira|ngn)(?:\s+only)?$/g;
const AMOUNT = /^(\d*|[1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?\s*(k|thousand|m|million)?$/;

/** How many digits after the dot still count whole kobo. */
const PLACES: Record<string, number> = { k: 5, thousand: 5, m: 8, million: 8 };
const KOBO_PLACES = 2;

/** Reads "1500", "1,500.50", "₦1,500", "N1500", "1.5k" or "2k5" into kobo. */
export function readAmount(typed: string): Reading<number> {
  const bare = withoutInvisibles(typed.normalize('NFKC'))
    .trim()
    .toLowerCase()
    .replace(CURRENCY, '')
    .replace(/(\d)\s(?=\d{3}\b)/g, '$1,')
    .replace(/^(\d+)k(\d|\d{3})$/, '$1.$2k');
  if (bare === '') return reject('Enter an amount.');

  const [matched, grouped = '', fraction = '', multiple = ''] = AMOUNT.exec(bare) ?? [];
  const whole = grouped.replace(/,/g, '');
  if (!matched || whole + fraction === '') {
    return reject(
      /^[\d,.]*\d,[\d,.]*[km]?$/.test(bare)
        ? `The comma in ${bare} is unclear. Use a dot before kobo, like 1,500.50.`
        : 'Enter the amount in digits, like 1,500.',
    );
  }
  // On a bill or a cheque, the k of "₦1,500.50k" stands for kobo.
  if (multiple === 'k' && whole.length >= 3 && fraction.length === KOBO_PLACES) {
    return reject(`The k in ${bare} could mean kobo or thousand. Type the amount without it.`);
  }
  const places = PLACES[multiple] ?? KOBO_PLACES;
  if (fraction.length > places)
    return reject('Use at most two digits after the dot, like 1,500.50.');

  const amountKobo = Number(whole + fraction.padEnd(places, '0'));
  if (amountKobo === 0) return reject('Enter an amount above zero.');
  return amountKobo > MAX_AMOUNT_KOBO ? reject('That amount is too large.') : accept(amountKobo);
}

/** Rounds down, in integers: floating point pays a kobo short on ₦1,639 at 0.70. */
export const applyRate = (amountKobo: number, rateBasisPoints: number): number =>
  Number((BigInt(amountKobo) * BigInt(rateBasisPoints)) / 10_000n);

export const sumKobo = (amountsKobo: number[]): number =>
  amountsKobo.reduce((total, amount) => total + amount, 0);
