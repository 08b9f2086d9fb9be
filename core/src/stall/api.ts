import { z } from 'zod';
import { Credit } from '../alerts/credits/api';
import { Code, Day, Id, Kobo, Moment, Pin, Token, typed } from '../common/api';
import { LINK_DAYS, readLinkName, SUMMARY_HOURS } from './rules';

const Position = z.int().min(0);

const Watch = z.object({
  seen: Code.optional().describe('The last `version`. The reply waits up to 20 s for another.'),
});
const Watched = z.object({ version: z.string(), now: Moment });
const UNCHANGED = 'Null when it is still the version that was seen.';

export const ShopSession = z.object({
  shopToken: z.string().describe('Good until this device next unlocks, or is signed out.'),
  position: Position.describe('Where to watch from.'),
});
export type ShopSession = z.infer<typeof ShopSession>;

export const ShopCredit = Credit.omit({ handover: true });
export type ShopCredit = z.infer<typeof ShopCredit>;

export const ShopWatch = Watch.extend({ shopToken: Token, after: Position });
export type ShopWatch = z.infer<typeof ShopWatch>;

const ShopView = z.object({
  latest: z.array(ShopCredit).describe('Today’s last few since shop mode began, newest first.'),
  arrivals: z.array(ShopCredit).describe('Those that came after `after`, oldest first.'),
  position: Position.describe('The next `after`.'),
});
export type ShopView = z.infer<typeof ShopView>;

export const ShopNews = Watched.extend({ view: ShopView.nullable().describe(UNCHANGED) });
export type ShopNews = z.infer<typeof ShopNews>;

export const AssistantLink = z.object({
  id: Id,
  name: z.string(),
  createdAt: Moment,
  expiresAt: Moment,
  lastOpenedAt: Moment.nullable().describe('To within ten minutes.'),
});
export type AssistantLink = z.infer<typeof AssistantLink>;

export const NewLinkRequest = z.object({
  name: typed(readLinkName).describe('Whom it is for. Only the owner sees this.'),
  days: z.literal(LINK_DAYS, 'Choose 1, 7 or 30 days.').describe('Counting today.'),
  pin: Pin,
});

export const NewLink = AssistantLink.extend({
  path: z.string().describe('The page, on this server. It holds the secret, and is told once.'),
});
export type NewLink = z.infer<typeof NewLink>;

const LinkSecret = Code.describe('What follows the `#` in the link.');

export const CounterWatch = Watch.extend({
  linkSecret: LinkSecret,
  limit: z.int().min(1).max(1_000).default(20),
});

const CounterRow = z
  .object({
    id: Id,
    amount: z.string(),
    sender: z.string(),
    detail: z.string().describe('The time and the bank.'),
    handedOverAt: z.string().nullable(),
    canUndo: z.boolean(),
  })
  .describe('A credit, worded for a page too small to word it.');
export type CounterRow = z.infer<typeof CounterRow>;

const CounterView = z.object({
  day: z.string(),
  count: z.int(),
  openCount: z.int().describe('How many have not been handed over.'),
  rows: z.array(CounterRow).describe('Newest first.'),
});
export type CounterView = z.infer<typeof CounterView>;

export const CounterNews = Watched.extend({ view: CounterView.nullable().describe(UNCHANGED) });

export const CounterMark = z.object({
  linkSecret: LinkSecret,
  creditId: Id,
  handedOver: z.boolean(),
});
export type CounterMark = z.infer<typeof CounterMark>;

const Tally = z.object({ count: z.int(), totalKobo: Kobo });

export const DayTotals = z.object({
  day: Day,
  credits: Tally.describe('What people sent.'),
  open: Tally.describe('Those credits that have not been handed over.'),
  inKobo: Kobo.describe('The credits, swaps and money back from cards. A refund is not counted.'),
  outKobo: Kobo.describe('Successful payments from the wallet, with their fees.'),
  pendingOutKobo: Kobo,
});
export type DayTotals = z.infer<typeof DayTotals>;

export const DayQuery = z.object({ day: Day.optional().describe('Today, if left out.') });

export const SummarySetting = z.object({
  hour: z.literal(SUMMARY_HOURS, 'Choose 18, 20 or 22.').nullable().describe('Null sends none.'),
});
export type SummarySetting = z.infer<typeof SummarySetting>;
