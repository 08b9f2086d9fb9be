import { z } from 'zod';
import { Id, Kobo } from '../../common/api';

/** Where a tap on an alert leads, when that is not the receipt of its own transaction. */
export const AlertLink = z.discriminatedUnion('to', [
  z.object({ to: z.literal('card'), cardId: Id }),
  z.object({ to: z.literal('fund_card'), cardId: Id, amountKobo: Kobo }),
  z.object({ to: z.literal('buy_again'), transactionId: Id }),
  z.object({ to: z.literal('swap'), swapId: Id }),
  z.object({ to: z.literal('ticket'), ticketId: Id }),
  z.object({ to: z.literal('fund_wallet') }),
  z.object({ to: z.literal('settings') }),
]);
export type AlertLink = z.infer<typeof AlertLink>;
