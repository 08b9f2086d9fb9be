import { z } from 'zod';
import { Day, Id, Kobo } from '../../common/api';

/** Where a tap on an alert leads, when that is not the receipt of its own transaction. */
export const AlertLink = z.discriminatedUnion('to', [
  z.object({ to: z.literal('card'), cardId: Id }),
  z.object({
    to: z.literal('fund_card'),
    cardId: Id,
    amountKobo: Kobo.describe('What the card lacked then.'),
    targetKobo: Kobo.optional().describe(
      'The balance that it needs, to work out what it lacks now.',
    ),
  }),
  z.object({ to: z.literal('card_approval'), approvalId: Id }),
  z.object({ to: z.literal('subscription'), subscriptionId: Id }),
  z.object({ to: z.literal('replace_card'), cardId: Id }),
  z.object({ to: z.literal('dispute'), disputeId: Id }),
  z.object({ to: z.literal('buy_again'), transactionId: Id }),
  z.object({ to: z.literal('routine'), routineId: Id }),
  z.object({ to: z.literal('swap'), swapId: Id }),
  z.object({ to: z.literal('ticket'), ticketId: Id }),
  z.object({ to: z.literal('day'), day: Day }),
  z.object({ to: z.literal('assistant_links') }),
  z.object({ to: z.literal('fund_wallet') }),
  z.object({ to: z.literal('settings') }),
]);
export type AlertLink = z.infer<typeof AlertLink>;
