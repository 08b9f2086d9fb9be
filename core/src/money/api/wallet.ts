import { z } from 'zod';
import { Id, Kobo, Moment } from '../../common/api';

export const Wallet = z.object({
  userId: Id,
  balanceKobo: Kobo,
  debtKobo: Kobo.describe('What the wallet owes after a `recovery`. Money in pays it first.'),
  ledgerVersion: z.int().describe('Rises with every change, so an older reply can be told apart.'),
  virtualAccountNumber: z.string().nullable().describe('Null while the bank prepares it.'),
  virtualBankName: z.string().nullable(),
  accountName: z.string(),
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
