import { z } from 'zod';
import { AmountKobo, Code, Id, Moment, NetworkId, Phone } from '../common/api';
import { PartnerText } from './common';

export const SwapTerms = z.object({
  network: NetworkId,
  rateBasisPoints: z.int().min(1).max(10_000),
  receivingPhone: Phone,
  transferMaxKobo: AmountKobo,
});
export type SwapTerms = z.infer<typeof SwapTerms>;

/** The biller's `GET /swap-terms`: one item for each network whose airtime it buys now. */
export const SwapTermsList = z.object({ terms: z.array(SwapTerms).max(20) });

/** The biller's `POST /swaps`: airtime to expect. It answers `{}`. */
export const ExpectedSwap = z.object({
  id: Id,
  network: NetworkId,
  senderPhone: z.string(),
  airtimeKobo: AmountKobo,
  expiresAt: Moment,
});
export type ExpectedSwap = z.infer<typeof ExpectedSwap>;

/** One transfer of airtime that reached the biller. It is on the biller's statement too. */
export const SwapReceiptNotice = z.object({
  type: z.literal('swap_receipt'),
  receiptId: Code,
  network: NetworkId,
  senderPhone: Phone,
  amountKobo: AmountKobo,
});
export type SwapReceiptNotice = z.infer<typeof SwapReceiptNotice>;

export const SwapRejectionNotice = z.object({
  type: z.literal('swap_rejection'),
  swapId: Id,
  reason: PartnerText,
});
export type SwapRejectionNotice = z.infer<typeof SwapRejectionNotice>;

/** The biller's `GET /swaps/:id`: all that it has told, or should have told, about one swap. */
export const SwapReport = z.object({
  receipts: z.array(SwapReceiptNotice).max(1000),
  rejection: SwapRejectionNotice.nullish(),
});
export type SwapReport = z.infer<typeof SwapReport>;
