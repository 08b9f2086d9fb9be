import { CreditNotice } from '@money-transfer/core/partners/bank';
import { CatalogueNotice } from '@money-transfer/core/partners/catalogue';
import type { PartnerName } from '@money-transfer/core/partners/common';
import * as issuer from '@money-transfer/core/partners/issuer';
import { SmsReportNotice } from '@money-transfer/core/partners/messaging';
import type { OrderNotice } from '@money-transfer/core/partners/orders';
import { SwapReceiptNotice, SwapRejectionNotice } from '@money-transfer/core/partners/swaps';
import type { z } from 'zod';

/** What each partner may tell, beside news of its orders. */
export const NOTICES = {
  bank: [CreditNotice],
  biller: [CatalogueNotice, SwapReceiptNotice, SwapRejectionNotice],
  issuer: [
    issuer.AuthorisationRequest,
    issuer.ChallengeNotice,
    issuer.ClearingNotice,
    issuer.DisputeNotice,
    issuer.ClosureNotice,
  ],
  sms: [SmsReportNotice],
  push: [],
} as const satisfies Record<PartnerName, z.ZodType[]>;

export type CheckedNotice = OrderNotice | z.output<(typeof NOTICES)[PartnerName][number]>;

/** Throws when the wallet would refuse it, so that the fault shows where it was made. */
export function checkNotice(partner: PartnerName, notice: { type: string }): CheckedNotice {
  const schema = NOTICES[partner].find(({ shape }) => shape.type.value === notice.type);
  if (!schema) throw new Error(`The ${partner} sends no notice of type ${notice.type}.`);
  return schema.parse(notice);
}

/** Which line of the statement a notice is. Undefined for one that is not listed. */
export function lineKeyOf(notice: CheckedNotice): string | undefined {
  switch (notice.type) {
    case 'order':
      return notice.report.id;
    case 'credit':
      return `credit/${notice.partnerRef}`;
    case 'swap_receipt':
      return `swap/${notice.receiptId}`;
    case 'card_clearing':
      return `clearing/${notice.id}`;
    case 'card_dispute':
      return `dispute/${notice.clearingId}/${notice.status}`;
    case 'card_closure':
      return `closure/${notice.cardId}`;
    default:
      return undefined;
  }
}
