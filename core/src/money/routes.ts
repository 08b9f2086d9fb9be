import { IdParams, pageOf } from '../common/api';
import type { RouteTable } from '../common/route';
import { Challenge } from '../people/api/auth';
import { Delay } from './api/delays';
import { Overview } from './api/overview';
import { BatchRequest, PaymentRequest } from './api/payments';
import { Product, ProductQuery } from './api/products';
import {
  LimitsChange,
  LooseningCode,
  LooseningRequest,
  SpendingLimits,
} from './api/spending-limits';
import { HistoryQuery, Transaction } from './api/transactions';
import { IdentityAnswer, Wallet } from './api/wallet';

export const MONEY_ROUTES = {
  'GET /wallet': {
    access: 'unlocked',
    summary: 'The balance and account number',
    reply: Wallet,
  },
  'POST /wallet/identity': {
    access: 'unlocked',
    summary: 'Pass on the BVN or NIN that the bank asked for',
    description:
      'It is not stored. A refusal by the bank is in the reply, as `identityRequest.refusal`.',
    body: IdentityAnswer,
    reply: Wallet,
  },
  'GET /overview': {
    access: 'unlocked',
    summary: 'The user, wallet, limits and last five transactions',
    reply: Overview,
  },
  'GET /account/limits': {
    access: 'unlocked',
    summary: 'What limits payments today',
    reply: SpendingLimits,
  },
  'PATCH /account/limits': {
    access: 'unlocked',
    summary: 'Lower the daily limit or switch transfers off, at once',
    body: LimitsChange,
    reply: SpendingLimits,
  },
  'POST /account/limits/loosening': {
    access: 'unlocked',
    summary: 'Ask to raise the daily limit or switch transfers on, and send an SMS code',
    description: 'The code confirms this change and no other. `POST /auth/resend` sends a new one.',
    body: LooseningRequest,
    reply: Challenge,
  },
  'POST /account/limits/loosening/confirm': {
    access: 'unlocked',
    summary: 'Make the change that the SMS code was sent for',
    body: LooseningCode,
    reply: SpendingLimits,
  },
  'GET /transactions': {
    access: 'unlocked',
    summary: 'History, newest first',
    query: HistoryQuery,
    reply: pageOf(Transaction),
  },
  'GET /transactions/:id': {
    access: 'unlocked',
    summary: 'One transaction, with its token or gift code',
    params: IdParams,
    reply: Transaction,
  },
  'GET /products': {
    access: 'unlocked',
    summary: 'What is on sale',
    query: ProductQuery,
    reply: pageOf(Product),
  },
  'GET /payments/delays': {
    access: 'unlocked',
    summary: 'The payments that would wait a minute or more for their partner',
    reply: pageOf(Delay),
  },
  'POST /payments': {
    access: 'unlocked',
    summary: 'Pay. Answers as soon as the debit is committed',
    body: PaymentRequest,
    reply: Transaction,
    keyless: true,
  },
  'POST /payments/batch': {
    access: 'unlocked',
    summary: 'Buy up to ten top-ups under one PIN',
    body: BatchRequest,
    reply: pageOf(Transaction),
    keyless: true,
  },
} satisfies RouteTable;
