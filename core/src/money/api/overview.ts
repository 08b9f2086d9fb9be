import { z } from 'zod';
import { SpendingLimits } from './spending-limits';
import { Transaction } from './transactions';
import { User, Wallet } from './wallet';

/** All that the first screen needs, in one round trip. */
export const Overview = z.object({
  user: User,
  wallet: Wallet,
  limits: SpendingLimits,
  recent: z.array(Transaction),
});
export type Overview = z.infer<typeof Overview>;
