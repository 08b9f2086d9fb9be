import { IdParams, pageOf, PageQuery } from '../common/api';
import type { RouteTable } from '../common/route';
import { Transaction } from '../money/api/transactions';
import {
  CardActivity,
  CardChange,
  CardHold,
  CardList,
  CardSecrets,
  MonthOfSpending,
  PinRequest,
  RevealRequest,
  VirtualCard,
  WithdrawalRequest,
} from './api';
import { ApprovalAnswer, CardApproval } from './approvals';

export const CARD_ROUTES = {
  'GET /cards': {
    access: 'unlocked',
    summary: 'Virtual cards, open ones first',
    reply: CardList,
  },
  'GET /cards/:id': {
    access: 'unlocked',
    summary: 'One card',
    params: IdParams,
    reply: VirtualCard,
  },
  'GET /cards/:id/activity': {
    access: 'unlocked',
    summary: "A card's purchases, refunds, declines and funding, newest first",
    params: IdParams,
    query: PageQuery,
    reply: pageOf(CardActivity),
  },
  'GET /cards/:id/holds': {
    access: 'unlocked',
    summary: "A card's open holds",
    params: IdParams,
    reply: pageOf(CardHold),
  },
  'GET /cards/:id/spending': {
    access: 'unlocked',
    summary: "A card's spending by month and merchant",
    params: IdParams,
    reply: pageOf(MonthOfSpending),
  },
  'GET /card-approvals': {
    access: 'unlocked',
    summary: 'The 3-D Secure approvals that are waiting, newest first',
    reply: pageOf(CardApproval),
  },
  'GET /card-approvals/:id': {
    access: 'unlocked',
    summary: 'One 3-D Secure approval, waiting or not',
    params: IdParams,
    reply: CardApproval,
  },
  'POST /card-approvals/:id': {
    access: 'unlocked',
    summary: 'Approve or deny a payment. The first answer stands',
    params: IdParams,
    body: ApprovalAnswer,
    reply: CardApproval,
  },
  'PATCH /cards/:id': {
    access: 'unlocked',
    summary: "Change a card's name, colour or controls",
    params: IdParams,
    body: CardChange,
    reply: VirtualCard,
  },
  'POST /cards/:id/freeze': {
    access: 'unlocked',
    summary: 'Decline every purchase from now on',
    params: IdParams,
    reply: VirtualCard,
  },
  'POST /cards/:id/unfreeze': {
    access: 'unlocked',
    summary: 'Allow purchases again',
    params: IdParams,
    body: PinRequest,
    reply: VirtualCard,
  },
  'POST /cards/:id/open-once': {
    access: 'unlocked',
    summary: 'Unfreeze for one purchase or 15 minutes',
    params: IdParams,
    body: PinRequest,
    reply: VirtualCard,
  },
  'POST /cards/:id/terminate': {
    access: 'unlocked',
    summary: 'Close a card. Its money returns when the issuer confirms',
    params: IdParams,
    body: PinRequest,
    reply: VirtualCard,
  },
  'POST /cards/:id/reveal': {
    access: 'unlocked',
    summary: "Fetch a card's number, expiry and security code from its issuer",
    params: IdParams,
    body: RevealRequest,
    reply: CardSecrets,
    keyless: true,
  },
  'POST /cards/:id/withdraw': {
    access: 'unlocked',
    summary: "Move a card's available money to the wallet",
    params: IdParams,
    body: WithdrawalRequest,
    reply: Transaction,
  },
} satisfies RouteTable;
