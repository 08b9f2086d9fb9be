import { z } from 'zod';
import { Id, Kobo, Moment, typed } from '../../common/api';
import {
  IDENTITY_KINDS,
  IDENTITY_REFUSALS,
  readIdentityNumber,
  type IdentityRefusal,
} from '../../people/identity';

export const IdentityRequest = z.object({
  kinds: z.array(z.enum(IDENTITY_KINDS)).describe('Any one of them will do.'),
  refusal: z
    .enum(Object.keys(IDENTITY_REFUSALS) as IdentityRefusal[])
    .optional()
    .describe('Why the bank refused the last one.'),
});
export type IdentityRequest = z.infer<typeof IdentityRequest>;

export const IdentityAnswer = z.object({
  kind: z.enum(IDENTITY_KINDS),
  number: typed(readIdentityNumber),
});
export type IdentityAnswer = z.infer<typeof IdentityAnswer>;

export const Wallet = z.object({
  userId: Id,
  balanceKobo: Kobo,
  debtKobo: Kobo.describe('What the wallet owes after a `recovery`. Money in pays it first.'),
  ledgerVersion: z.int().describe('Rises with every change, so an older reply can be told apart.'),
  virtualAccountNumber: z.string().nullable().describe('Null while the bank prepares it.'),
  virtualBankName: z.string().nullable(),
  accountName: z.string(),
  identityRequest: IdentityRequest.nullable().describe(
    'What the bank needs before it gives an account number.',
  ),
});
export type Wallet = z.infer<typeof Wallet>;

export const User = z.object({
  id: Id,
  phone: z.string(),
  email: z.string(),
  firstName: z.string(),
  lastName: z.string(),
  status: z.enum(['active', 'locked', 'closed']),
  createdAt: Moment,
});
export type User = z.infer<typeof User>;
