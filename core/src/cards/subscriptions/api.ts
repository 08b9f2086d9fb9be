import { z } from 'zod';
import { AmountKobo, Id, Kobo, Moment, pageOf, Pin } from '../../common/api';
import { OriginalAmount } from '../api';
import { CATEGORIES } from '../merchants/categories';
import { CADENCES } from '../rules';
import { TrialDays } from '../trial-days';

export const Price = z.object({
  amountKobo: Kobo,
  original: OriginalAmount.nullable().describe('When it was billed in another currency.'),
});
export type Price = z.infer<typeof Price>;

export const Subscription = Price.extend({
  id: Id,
  cardId: Id,
  merchant: z.string().describe('Its latest descriptor.'),
  merchantName: z.string(),
  category: z.enum(CATEGORIES),
  cadence: z.enum(CADENCES),
  roseFromKobo: Kobo.nullable().describe('The price before, when the last charge was higher.'),
  roseFromOriginal: OriginalAmount.nullable(),
  nextDueAt: Moment,
  lapsed: z.boolean().describe('Long overdue, and listed only because its guard is still on.'),
  expectedKobo: Kobo.describe('What to have ready, allowing for a new price and the rate.'),
  blocked: z.boolean(),
  shortByKobo: Kobo.describe('What the card lacks for this charge and those due before it.'),
  priceGuard: z.boolean().describe('Declines it if it costs more than last time.'),
  asked: Price.nullable().describe('The higher price that the guard last declined.'),
  allowed: Price.nullable().describe('A higher price that the holder has allowed.'),
});
export type Subscription = z.infer<typeof Subscription>;

export const SubscriptionList = pageOf(Subscription).extend({
  monthlyKobo: Kobo.describe('Of those that are neither blocked nor lapsed, averaged over a year.'),
});
export type SubscriptionList = z.infer<typeof SubscriptionList>;

export const SubscriptionMark = z.object({
  transactionId: Id.describe('A card purchase.'),
  cadence: z.enum(CADENCES),
  pin: Pin.optional().describe('Needed when the card guards a price at that merchant.'),
});
export type SubscriptionMark = z.infer<typeof SubscriptionMark>;

/** Whatever is left out stays as it is. */
export const SubscriptionChange = z
  .strictObject({
    priceGuard: z.boolean(),
    allowKobo: AmountKobo.describe('Allows the price in `asked`, which must be this amount.'),
    unmark: z.boolean().describe('It is no subscription, whatever its later charges look like.'),
    pin: Pin.describe('Needed to allow a price, or to end a guard.'),
  })
  .partial();
export type SubscriptionChange = z.infer<typeof SubscriptionChange>;

export const TrialChange = z.object({
  days: TrialDays.nullable().describe('How long the trial lasts from now. Null agrees to pay.'),
  pin: Pin.optional().describe('Needed to agree, or to restart a trial that has ended.'),
});
export type TrialChange = z.infer<typeof TrialChange>;
