import { z } from 'zod';
import { Kobo, Moment } from '../../common/api';
import { Transaction } from '../../money/api/transactions';
import { TopUp } from '../api';

export const NumberStatus = z.object({
  phone: z.string(),
  usual: z.array(TopUp).describe("Its usual data and its usual airtime, at today's prices."),
  data: z
    .object({
      endsAt: Moment.describe('Delivery plus validity. How much data is left, we cannot see.'),
      validityHours: z.int(),
      pending: z.boolean(),
      renewal: TopUp,
    })
    .optional()
    .describe('Of its bundles, the one that ends last.'),
});
export type NumberStatus = z.infer<typeof NumberStatus>;

export const PeopleStatus = z.object({
  asOf: Moment.describe("The server's time, since a phone's clock may be wrong."),
  numbers: z.array(NumberStatus).describe('The most recently topped up first.'),
});
export type PeopleStatus = z.infer<typeof PeopleStatus>;

export const PersonHistory = z.object({
  months: z
    .array(z.object({ month: z.string().describe('YYYY-MM'), totalKobo: Kobo }))
    .describe('Delivered in each of the last six West Africa Time months, newest first.'),
  complete: z.boolean().describe('False when there were too many purchases to count them all.'),
  receipts: z.array(Transaction).describe('The latest 30.'),
});
export type PersonHistory = z.infer<typeof PersonHistory>;
