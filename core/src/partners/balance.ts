import { z } from 'zod';
import { Kobo } from '../common/api';

/** `GET /balance` on the bank, biller and issuer. A bridge that cannot tell answers 404. */
export const BalanceReply = z.object({
  balanceKobo: Kobo.describe('What is left of our float. Below zero when it is overdrawn.'),
});
export type BalanceReply = z.infer<typeof BalanceReply>;
