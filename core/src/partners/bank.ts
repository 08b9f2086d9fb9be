import { z } from 'zod';
import { AmountKobo, Code, Id } from '../common/api';
import { IDENTITY_KINDS, IDENTITY_REFUSALS } from '../people/identity';
import { PartnerText } from './common';

/** `GET /banks` */
export const BankList = z.object({ banks: z.array(z.object({ code: Code, name: PartnerText })) });

/** `POST /accounts`. Asking again for the same customer gives the same account. */
export const AccountRequest = z.object({
  customerId: Id,
  name: z.string(),
  phone: z.string(),
  firstName: z.string().optional(),
  lastName: z.string().optional(),
  email: z.string().optional(),
  identity: z
    .object({ kind: z.enum(IDENTITY_KINDS), number: z.string().regex(/^\d{11}$/) })
    .optional()
    .describe('Sent once, after you answer `needs`. We keep no copy, and a bridge must log none.'),
});
export const AccountReply = z.object({
  account: z
    .object({
      accountNumber: z.string().regex(/^\d{10}$/),
      accountName: PartnerText,
      bankName: PartnerText,
    })
    .nullable()
    .describe('Null while it is being prepared, or needs a number.'),
  needs: z
    .array(z.enum(IDENTITY_KINDS))
    .nullish()
    .describe('We ask the user for any one of these. Leave it out while you check one.'),
  refusal: Code.nullish().describe(
    `With \`needs\`: why the last number was refused. One of ${Object.keys(IDENTITY_REFUSALS).join(', ')}.`,
  ),
});

/** `POST /name-enquiries` */
export const NameEnquiry = z.object({ bankCode: z.string(), accountNumber: z.string() });
export const NameEnquiryReply = z.object({
  code: Code.describe('`found` or `no_such_account`. Anything else is an outage.'),
  accountName: PartnerText.nullish(),
  lookupRef: Code.nullish(),
});

export const CreditNotice = z.object({
  type: z.literal('credit'),
  accountNumber: Code,
  amountKobo: AmountKobo,
  sessionId: Code.or(z.literal('')).nullish(),
  partnerRef: Code,
  senderName: PartnerText.nullish(),
  senderBank: PartnerText.nullish(),
  narration: PartnerText.nullish(),
});
export type CreditNotice = z.infer<typeof CreditNotice>;
