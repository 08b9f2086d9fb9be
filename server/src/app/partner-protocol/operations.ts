// Every call that we make to a partner, for the OpenAPI document.
import { Done } from '@money-transfer/core/common/api';
import { BalanceReply } from '@money-transfer/core/partners/balance';
import * as bank from '@money-transfer/core/partners/bank';
import { CustomerEnquiry, CustomerEnquiryReply } from '@money-transfer/core/partners/bills';
import { Catalogue } from '@money-transfer/core/partners/catalogue';
import {
  ORDER_PARTNERS,
  type OrderPartner,
  type PartnerName,
} from '@money-transfer/core/partners/common';
import {
  ChallengeAnswer,
  ChallengeReply,
  ClosureReply,
  DisputeNotice,
  DisputeRequest,
  SecretsReply,
} from '@money-transfer/core/partners/issuer';
import * as messaging from '@money-transfer/core/partners/messaging';
import { FAILURE_REASONS, Order, Report } from '@money-transfer/core/partners/orders';
import { Statement, StatementQuery } from '@money-transfer/core/partners/statements';
import { ExpectedSwap, SwapReport, SwapTermsList } from '@money-transfer/core/partners/swaps';
import { z } from 'zod';
import { FEATURES } from '../features';

export interface PartnerOperation {
  partner: PartnerName;
  /** Beneath the partner's address. `{id}` is always a UUID of ours. */
  path: string;
  summary: string;
  description?: string;
  query?: z.ZodObject;
  /** Sent as a POST. Without it, the call is a GET. */
  body?: z.ZodType;
  reply: z.ZodType;
  /** What the statuses that we act on mean, beside 200. */
  statuses?: Record<number, string>;
}

const FAILURE_CODES = Object.keys(FAILURE_REASONS).map((code) => `\`${code}\``);

function ordersFor(partner: OrderPartner): z.ZodType {
  const types = FEATURES.flatMap(({ paymentKinds = [] }) => paymentKinds)
    .filter((kind) => kind.partner === partner)
    .map(({ type }) => type);
  return z.union(Order.options.filter(({ shape }) => types.includes(shape.type.value)));
}

const orderOperations = (partner: OrderPartner): PartnerOperation[] => [
  {
    partner,
    path: '/orders',
    summary: 'Take an order, once for each id',
    description: `Only these codes refund the user: ${FAILURE_CODES.join(', ')}. After a delivery, only \`reversed\` does.`,
    body: ordersFor(partner),
    reply: Report,
    statuses: { 409: 'That id was used before. We ask for its report instead.' },
  },
  {
    partner,
    path: '/orders/{id}',
    summary: 'Report on an order',
    reply: Report,
    statuses: { 404: 'No such order. We send it again under the same id.' },
  },
  {
    partner,
    path: '/statement',
    summary: 'List what was taken or changed from `from` up to `to`',
    description: 'Each line has the shape of the notice that tells of its latest state.',
    query: StatementQuery,
    reply: Statement,
  },
  {
    partner,
    path: '/balance',
    summary: 'Tell what is left of our float. Optional',
    description: 'We ask every five minutes, and warn the operator before it runs out.',
    reply: BalanceReply,
    statuses: { 404: 'No balance is told here. We learn of an empty float from a failed order.' },
  },
];

const OTHER_OPERATIONS: PartnerOperation[] = [
  { partner: 'bank', path: '/banks', summary: 'List the banks', reply: bank.BankList },
  {
    partner: 'bank',
    path: '/accounts',
    summary: 'Give a customer an account number, the same one each time',
    body: bank.AccountRequest,
    reply: bank.AccountReply,
  },
  {
    partner: 'bank',
    path: '/name-enquiries',
    summary: "Name an account's holder",
    body: bank.NameEnquiry,
    reply: bank.NameEnquiryReply,
  },
  {
    partner: 'biller',
    path: '/catalogue',
    summary: 'List everything on sale. What is missing is withdrawn',
    reply: Catalogue,
  },
  {
    partner: 'biller',
    path: '/customer-enquiries',
    summary: "Name a smartcard's or meter's customer",
    body: CustomerEnquiry,
    reply: CustomerEnquiryReply,
  },
  {
    partner: 'biller',
    path: '/swap-terms',
    summary: 'List the networks whose airtime is bought now',
    reply: SwapTermsList,
  },
  { partner: 'biller', path: '/swaps', summary: 'Expect airtime', body: ExpectedSwap, reply: Done },
  {
    partner: 'biller',
    path: '/swaps/{id}',
    summary: 'Tell all that arrived for a swap',
    reply: SwapReport,
  },
  {
    partner: 'issuer',
    path: '/cards/{id}/secrets',
    summary: "Give a card's details, which we pass on and never keep",
    reply: SecretsReply,
  },
  {
    partner: 'issuer',
    path: '/cards/{id}/close',
    summary: 'Close a card. Safe to repeat, and a `card_closure` notice follows',
    body: Done,
    reply: ClosureReply,
  },
  {
    partner: 'issuer',
    path: '/challenge-answers',
    summary:
      "The holder's answer to a `card_challenge` notice. Only a bridge that sends one needs it",
    body: ChallengeAnswer,
    reply: ChallengeReply,
  },
  {
    partner: 'issuer',
    path: '/disputes',
    summary: 'Take a dispute, once for each capture, and say how it stands. Optional',
    description: 'We repeat it daily until the dispute is decided.',
    body: DisputeRequest,
    reply: DisputeNotice,
    statuses: { 404: 'Disputes are not taken here. We flag it for a person to raise.' },
  },
  {
    partner: 'sms',
    path: '/messages',
    summary: 'Send a text, once for each id',
    body: messaging.SmsRequest,
    reply: messaging.SmsReply,
    statuses: { 409: 'That id was sent before. We count it as sent.' },
  },
  {
    partner: 'push',
    path: '/messages',
    summary: 'Send a notification',
    body: messaging.PushRequest,
    reply: messaging.PushReply,
  },
];

export const partnerOperations = (): PartnerOperation[] => [
  ...ORDER_PARTNERS.flatMap(orderOperations),
  ...OTHER_OPERATIONS,
];
