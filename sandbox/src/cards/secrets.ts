import type { SecretsReply } from '@money-transfer/core/partners/issuer';
import { numberFrom } from '../people';

/** The prefix that payment processors use for test Visa cards. */
const TEST_RANGE = '400000';
export const YEARS_VALID = 3;
const BILLING_ADDRESS = '1 Sandbox Close, Victoria Island, Lagos 101241, Nigeria';

const digitsFrom = (seed: string, count: number): string =>
  String(numberFrom(seed, 10 ** count)).padStart(count, '0');

function luhnDigit(digits: string): number {
  const sum = [...digits].reverse().reduce((total, digit, place) => {
    const value = Number(digit) * (place % 2 === 0 ? 2 : 1);
    return total + (value > 9 ? value - 9 : value);
  }, 0);
  return (10 - (sum % 10)) % 10;
}

/** Worked out from a seed each time, so that no card number is in the sandbox's files either. */
export function secretsOf({ seed, issuedOn }: { seed: string; issuedOn: string }): SecretsReply {
  const digits = TEST_RANGE + digitsFrom(`number/${seed}`, 9);
  return {
    number: digits + luhnDigit(digits),
    expiry: `${issuedOn.slice(5, 7)}/${Number(issuedOn.slice(2, 4)) + YEARS_VALID}`,
    securityCode: digitsFrom(`code/${seed}`, 3),
    billingAddress: BILLING_ADDRESS,
  };
}
