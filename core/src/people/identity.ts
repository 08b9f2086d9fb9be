// The national numbers that a bank may want before it gives an account number. We only pass them on.
import { digitsReader } from '../common/fields';

export const IDENTITY_KINDS = ['bvn', 'nin'] as const;
export type IdentityKind = (typeof IDENTITY_KINDS)[number];

export const readIdentityNumber = digitsReader('number', 11);

/** A bank's reasons, each with what we tell the user. Any other code is `other`. */
export const IDENTITY_REFUSALS = {
  not_found: 'The bank found no such number. Check it, and try again.',
  name_mismatch:
    'The name on that number is not the name on your wallet. Use your own number, or contact support if your name is spelt differently there.',
  phone_mismatch:
    'That number belongs with another phone number. Check it, or ask your bank or NIMC to update your phone number.',
  already_used:
    'That number is already used for another wallet. Sign in to that one, or contact support if it is not yours.',
  other: 'The bank did not accept that number. Check it and try again, or contact support.',
} as const;
export type IdentityRefusal = keyof typeof IDENTITY_REFUSALS;

export const identityRefusalOf = (code: string): IdentityRefusal =>
  Object.hasOwn(IDENTITY_REFUSALS, code) ? (code as IdentityRefusal) : 'other';

/** "BVN or NIN". */
export const identityNames = (kinds: readonly IdentityKind[]): string =>
  kinds.map((kind) => kind.toUpperCase()).join(' or ');
