import { z } from 'zod';
import { SWAP_STATUSES } from './rules';
import { AmountKobo, Id, Kobo, Moment, NetworkId } from '../common/api';

const RateBasisPoints = z.int().describe('8000 pays 80% of the airtime, rounded down to a kobo.');

export const SwapRate = z.object({ network: NetworkId, rateBasisPoints: RateBasisPoints });
export type SwapRate = z.infer<typeof SwapRate>;

export const SwapRequest = z.object({
  reference: Id.describe('Made by the client. Sending it again gives the same swap.'),
  network: NetworkId,
  airtimeKobo: AmountKobo,
  expectedPayoutKobo: AmountKobo.describe('The payout that the user saw.'),
});
export type SwapRequest = z.infer<typeof SwapRequest>;

export const Swap = z.object({
  id: Id,
  userId: Id,
  reference: z.string(),
  network: NetworkId,
  airtimeKobo: Kobo,
  rateBasisPoints: RateBasisPoints,
  payoutKobo: Kobo.describe('What was quoted or, once paid, what was paid.'),
  senderPhone: z.string().describe("The user's verified number. Only its airtime counts."),
  receivingPhone: z.string(),
  sample: z.boolean().describe('True in the demo, where nobody receives real airtime.'),
  transferMaxKobo: Kobo.describe('The most that the network moves in one transfer.'),
  receivedKobo: Kobo.describe('The airtime that the biller has confirmed so far.'),
  status: z.enum(SWAP_STATUSES),
  reason: z.string().nullable().describe('Why it was rejected, or ended part-sent.'),
  transactionId: Id.nullable().describe(
    'The payout. Until then, History has the swap under its own `id`.',
  ),
  expiresAt: Moment,
  createdAt: Moment,
});
export type Swap = z.infer<typeof Swap>;
