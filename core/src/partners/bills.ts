import { z } from 'zod';
import { Code } from '../common/api';
import { METER_TYPES } from '../bills/rules';
import { PartnerText } from './common';

/** The biller's `POST /customer-enquiries` */
export const CustomerEnquiry = z.discriminatedUnion('type', [
  z.object({ type: z.literal('cable'), provider: z.string(), smartcardNumber: z.string() }),
  z.object({
    type: z.literal('electricity'),
    provider: z.string(),
    meterType: z.enum(METER_TYPES),
    meterNumber: z.string(),
  }),
]);
export type CustomerEnquiry = z.infer<typeof CustomerEnquiry>;

export const CustomerEnquiryReply = z.object({
  code: Code.describe('`found` or `no_such_customer`. Anything else is an outage.'),
  customerName: PartnerText.nullish(),
  bouquet: PartnerText.nullish(),
});
export type CustomerEnquiryReply = z.infer<typeof CustomerEnquiryReply>;
