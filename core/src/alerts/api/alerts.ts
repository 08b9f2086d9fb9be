import { z } from 'zod';
import { ALERT_CATEGORIES } from '../rules';
import { AlertLink } from './links';
import { AmountKobo, Id, Moment, Token, typed } from '../../common/api';
import { textReader } from '../../common/fields';
import { Counterparty, Detail, Transaction } from '../../money/api/transactions';

const readSearch = textReader({ label: 'search', maxLength: 60, mayBeEmpty: true });

const Position = z.int().min(0);
const PositionText = z.coerce.number().pipe(Position);

export const PushOutcome = z
  .enum(['delivered', 'accepted', 'unanswered', 'feed', 'refused', 'no_token'])
  .describe('The best outcome among the devices. `feed`: left to the app’s own notifications.');
export type PushOutcome = z.infer<typeof PushOutcome>;

export const SmsReason = z.enum(['no_token', 'refused', 'silence', 'amount', 'security', 'test']);
export type SmsReason = z.infer<typeof SmsReason>;

export const SmsOutcome = z.enum(['sent', 'retrying', 'abandoned']);
export type SmsOutcome = z.infer<typeof SmsOutcome>;

export const SmsReport = z.enum(['delivered', 'failed']);
export type SmsReport = z.infer<typeof SmsReport>;

const Delivery = z.object({
  push: z.object({ outcome: PushOutcome, at: Moment }).nullable(),
  acknowledgedAt: Moment.nullable(),
  sms: z
    .object({
      outcome: SmsOutcome,
      reason: SmsReason,
      at: Moment,
      report: z
        .object({ status: SmsReport, at: Moment })
        .optional()
        .describe('Only where the gateway gives delivery reports.'),
    })
    .nullable(),
});
export type Delivery = z.infer<typeof Delivery>;

export const AlertTransaction = Transaction.pick({
  type: true,
  direction: true,
  status: true,
  amountKobo: true,
  feeKobo: true,
})
  .extend({
    counterparty: Counterparty.pick({ name: true, phone: true, network: true, providerName: true }),
    detail: Detail.pick({ cardId: true }),
  })
  .describe('What `body` says of a transaction, as fields. `status` is the one that it announced.');
export type AlertTransaction = z.infer<typeof AlertTransaction>;

export const Alert = z.object({
  id: Id,
  userId: Id,
  position: Position.describe('Counts up from 1 for each user, with no gaps.'),
  transactionId: Id.nullable(),
  transaction: AlertTransaction.nullable(),
  category: z.enum(ALERT_CATEGORIES),
  title: z.string(),
  body: z.string(),
  link: AlertLink.nullable(),
  read: z.boolean(),
  createdAt: Moment,
  channel: z.enum(['push', 'sms']).nullable().describe('How it went out; null until it has.'),
  sentAt: Moment.nullable(),
  delivered: z.boolean().describe('A device acknowledged it, or the push gateway confirmed it.'),
  delivery: Delivery,
});
export type Alert = z.infer<typeof Alert>;

export const InboxFilter = z.enum(['unread', ...ALERT_CATEGORIES]);
export type InboxFilter = z.infer<typeof InboxFilter>;

export const InboxQuery = z.object({
  filter: InboxFilter.optional(),
  transactionId: Id.optional().describe('Only the alerts about this transaction.'),
  search: typed(readSearch)
    .optional()
    .describe(
      'Names, amounts, numbers or words. A page may be short or empty and still have a `nextCursor`.',
    ),
  cursor: z
    .string()
    .regex(/^\d{1,15}$/, 'That page marker is not one of ours.')
    .optional()
    .describe('Only alerts whose `position` is lower.'),
  limit: z.coerce.number().int().min(1).max(100).default(30),
});
export type InboxQuery = z.infer<typeof InboxQuery>;

export const ReadAllRequest = z.object({
  upToPosition: Position.describe('The newest alert that the user saw. Later ones stay unread.'),
});

export const Unread = z.object({ unreadCount: z.int() });
export type Unread = z.infer<typeof Unread>;

export const FeedQuery = z.object({
  after: PositionText.optional().describe('The last `position` seen. Without it: from now on.'),
});
export const FeedHeaders = z.looseObject({ 'last-event-id': PositionText.optional() });

/** The data of each event on the feed. One comes on connecting, and one whenever it changes. */
export const FeedEvent = Unread.extend({
  position: Position.describe('Where to resume from.'),
  alerts: z.array(Alert).describe('Oldest first.'),
  hasMore: z.boolean().describe('The next event continues this backlog.'),
  changed: z.boolean().describe('A card or another record may have changed, with no alert.'),
  hideAmounts: z.boolean(),
});
export type FeedEvent = z.infer<typeof FeedEvent>;

export const Acknowledgement = z.object({ alertIds: z.array(Id).min(1).max(100) });

export const PushTokenRequest = z.object({
  token: Token.max(1024),
  kind: z
    .enum(['local', 'fcm', 'apns'])
    .default('fcm')
    .describe('`local` means that this device shows the feed’s alerts itself.'),
  hideBalance: z.boolean().optional().describe('Keeps balances out of this device’s pushes.'),
});
export type PushTokenRequest = z.infer<typeof PushTokenRequest>;

export const AlertSettings = z.object({
  hideAmounts: z.boolean().describe('Keeps amounts out of notifications.'),
  smsFromKobo: AmountKobo.nullable().describe('Transactions this large always get an SMS too.'),
  lowBalanceKobo: AmountKobo.nullable().describe('Warns when the balance falls below it.'),
});
export type AlertSettings = z.infer<typeof AlertSettings>;
