import { z } from 'zod';
import { MAX_BATCH_LINES } from '../money/limits';
import { readNickname } from './nickname';
import { Id, Kobo, Moment, NetworkId, Phone, typed } from '../common/api';
import { PURCHASES } from '../money/api/payments';
import { Transaction } from '../money/api/transactions';
import { Product } from '../money/api/products';

export const TopUpPurchase = z.discriminatedUnion(
  'type',
  [PURCHASES.airtime, PURCHASES.data],
  'A line must be airtime or data.',
);
export type TopUpPurchase = z.infer<typeof TopUpPurchase>;

const Bundle = Product.extend({ priceKobo: Kobo });

/** A purchase as it would be made today. */
export const TopUp = z.object({
  phone: z.string(),
  network: NetworkId,
  amountKobo: Kobo.describe("For data, the bundle's price today."),
  bundle: Bundle.optional().describe('Absent for airtime. Not `active` once withdrawn.'),
  replacement: Bundle.optional().describe('For a withdrawn bundle: the nearest on sale.'),
  movedFrom: NetworkId.optional().describe(
    'It was asked for on this network, and the number is now on another. A bundle is then the nearest there or, with none, not `active`.',
  ),
});
export type TopUp = z.infer<typeof TopUp>;

export const RecentTopUp = TopUp.extend({
  boughtAt: Moment,
  paidKobo: Kobo.optional().describe('What it cost then.'),
  pending: z.boolean(),
  removed: z.boolean().describe('The user has since removed the number, so do not suggest it.'),
  moved: TopUp.optional().describe(
    'What to buy instead, when the number is now on another network.',
  ),
});
export type RecentTopUp = z.infer<typeof RecentTopUp>;

export const TopUpHabits = z.object({
  asOf: Moment.describe("The server's time, since a phone's clock may be wrong."),
  recent: z.array(RecentTopUp).describe('Newest first, each purchase once, none that failed.'),
  usualAmountsKobo: z.array(Kobo),
});
export type TopUpHabits = z.infer<typeof TopUpHabits>;

export const SavedNumber = z.object({
  phone: z.string(),
  name: z.string().nullable().describe('Null when only its network is remembered.'),
  network: NetworkId.nullable(),
});
export type SavedNumber = z.infer<typeof SavedNumber>;

const cleanPhone = { phone: z.string() };
const SavedLine = z.discriminatedUnion('type', [
  PURCHASES.airtime.extend(cleanPhone),
  PURCHASES.data.extend(cleanPhone),
]);

export const SavedList = z.object({ id: Id, name: z.string(), lines: z.array(SavedLine) });
export type SavedList = z.infer<typeof SavedList>;

/** All that a user has chosen to keep. Each change answers with the whole of it. */
export const SavedTopUps = z.object({
  numbers: z.array(SavedNumber),
  lists: z.array(SavedList),
  favouriteIds: z.array(Id),
  remindersOn: z.boolean(),
});
export type SavedTopUps = z.infer<typeof SavedTopUps>;

export const PhoneParams = z.object({ phone: Phone });

export const NumberChange = z
  .object({
    name: typed(readNickname).optional(),
    network: NetworkId.optional(),
    everyNumber: z.boolean().optional().describe('Also renames the numbers that shared its name.'),
  })
  .refine(({ name, network }) => name ?? network, 'Give a name or a network.');
export type NumberChange = z.infer<typeof NumberChange>;

export const QuoteRequest = z.object({
  lines: z
    .array(TopUpPurchase)
    .min(1, 'Add at least one line.')
    .max(MAX_BATCH_LINES, `A list can hold at most ${MAX_BATCH_LINES} lines.`),
});

export const QuoteOptions = z.object({
  keepNetworks: z
    .boolean()
    .optional()
    .describe(
      "For lines whose networks the user has just chosen. Others follow each number's own.",
    ),
});

export const SaveListRequest = QuoteRequest.extend({ name: typed(readNickname) });
export type SaveListRequest = z.infer<typeof SaveListRequest>;

export const RemindersChange = z.object({ on: z.boolean() });

/** One plan that would have cost less than a number's latest small ones. */
export const Saving = z.object({
  phone: z.string(),
  network: NetworkId,
  bundle: Bundle.describe("The one plan, at today's price."),
  count: z.int().describe('How many bundles it would have replaced.'),
  since: Moment.describe('When the first of them was bought.'),
  allowanceMb: z.int().describe('Their anytime data, added up.'),
  paidKobo: Kobo,
  savedKobo: Kobo,
  hadBonuses: z.boolean().describe('Some had bonuses, which the comparison leaves out.'),
});
export type Saving = z.infer<typeof Saving>;

export const Recheck = z.object({
  answer: z
    .enum(['delivered', 'reversed', 'doubtful', 'unanswered'])
    .describe(
      'What the biller says now. Only `reversed` is refunded. `doubtful` is any other answer than `delivered`.',
    ),
  partnerRef: z.string().nullable().describe('The reference to quote to the network.'),
  askedAt: Moment,
  transaction: Transaction,
});
export type Recheck = z.infer<typeof Recheck>;

export const NetworkCondition = z.enum(['ok', 'slow', 'failing']);
export type NetworkCondition = z.infer<typeof NetworkCondition>;

export const NetworkHealth = z.record(NetworkId, NetworkCondition);
export type NetworkHealth = z.infer<typeof NetworkHealth>;

export const TopUpSpending = z.object({
  months: z
    .array(z.object({ month: z.string().describe('YYYY-MM'), airtimeKobo: Kobo, dataKobo: Kobo }))
    .describe('The last six West Africa Time months, newest first.'),
  people: z.array(z.object({ phone: z.string(), totalKobo: Kobo })).describe('The largest eight.'),
  complete: z.boolean().describe('False when there were too many purchases to count them all.'),
});
export type TopUpSpending = z.infer<typeof TopUpSpending>;
