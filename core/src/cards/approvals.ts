// 3-D Secure: a merchant asks that the cardholder prove a payment is theirs.
import { z } from 'zod';
import { Id, Kobo, Moment, Pin } from '../common/api';
import { OriginalAmount } from './api';

export const CardApproval = z.object({
  id: Id,
  cardId: Id,
  merchant: z.string(),
  amountKobo: Kobo.describe('Zero when the merchant only saves the card.'),
  original: OriginalAmount.nullable(),
  expiresAt: Moment,
  secondsLeft: z.int().describe("By the server's clock."),
  status: z.enum(['waiting', 'approved', 'denied', 'expired']),
  confirming: z.boolean().describe('The issuer has not yet heard the answer. We keep trying.'),
  hasCode: z.boolean().describe('The checkout asks for a code.'),
  code: z.string().nullable().describe('That code, from approval until the time is up.'),
});
export type CardApproval = z.infer<typeof CardApproval>;

export const ApprovalAnswer = z.object({
  approve: z.boolean(),
  pin: Pin.optional().describe('Needed to approve.'),
});
export type ApprovalAnswer = z.infer<typeof ApprovalAnswer>;
