import { formatNairaShort, KOBO_PER_NAIRA, naira } from './naira';

const PAYMENT_MAX_KOBO = naira(1_000_000);
export const DAILY_MAX_KOBO = naira(2_000_000);
export const CARD_CREATION_FEE_KOBO = naira(1_000);

export interface AmountRule {
  /** Starts the sentence of a refusal. */
  subject: string;
  minKobo: number;
  maxKobo: number;
  wholeNaira?: boolean;
}

export const AMOUNT_RULES = {
  transfer: { subject: 'A transfer', minKobo: naira(100), maxKobo: PAYMENT_MAX_KOBO },
  airtime: { subject: 'Airtime', minKobo: naira(50), maxKobo: naira(50_000), wholeNaira: true },
  electricity: { subject: 'Electricity', minKobo: naira(1_000), maxKobo: PAYMENT_MAX_KOBO },
  swap: { subject: 'A swap', minKobo: naira(1_000), maxKobo: naira(20_000), wholeNaira: true },
  cardFunding: { subject: 'Card funding', minKobo: 1, maxKobo: PAYMENT_MAX_KOBO },
  anyPayment: { subject: 'A payment', minKobo: 1, maxKobo: PAYMENT_MAX_KOBO },
} satisfies Record<string, AmountRule>;

/** Why the rule refuses this amount, or undefined when it allows it. */
export function amountProblem(rule: AmountRule, amountKobo: number): string | undefined {
  if (amountKobo < rule.minKobo) {
    return `${rule.subject} must be at least ${formatNairaShort(rule.minKobo)}.`;
  }
  if (amountKobo > rule.maxKobo) {
    return `${rule.subject} can be at most ${formatNairaShort(rule.maxKobo)}.`;
  }
  if (rule.wholeNaira && amountKobo % KOBO_PER_NAIRA !== 0) {
    return `${rule.subject} must be in whole naira, with no kobo.`;
  }
  return undefined;
}

export function transferFeeKobo(amountKobo: number): number {
  if (amountKobo <= naira(5_000)) return naira(10);
  return amountKobo <= naira(50_000) ? naira(25) : naira(50);
}

export const MAX_BATCH_LINES = 10;
export const PIN_LENGTH = 4;
export const PIN_ATTEMPTS = 5;
export const SMS_CODE_LENGTH = 6;
export const SMS_RESEND_SECONDS = 60;
