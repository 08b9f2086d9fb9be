import { formatNairaShort, KOBO_PER_NAIRA } from './naira';

export interface AmountRule {
  /** Starts the sentence of a refusal. */
  subject: string;
  minKobo: number;
  maxKobo: number;
  wholeNaira?: boolean;
}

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

export const MAX_BATCH_LINES = 10;
export const PIN_LENGTH = 4;
export const PIN_ATTEMPTS = 5;
export const SMS_CODE_LENGTH = 6;
export const SMS_RESEND_SECONDS = 60;
