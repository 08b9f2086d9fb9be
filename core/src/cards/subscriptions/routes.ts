import { IdParams, pageOf } from '../../common/api';
import type { RouteTable } from '../../common/route';
import { VirtualCard } from '../api';
import {
  Subscription,
  SubscriptionChange,
  SubscriptionList,
  SubscriptionMark,
  TrialChange,
} from './api';

export const SUBSCRIPTION_ROUTES = {
  'GET /cards/:id/subscriptions': {
    access: 'unlocked',
    summary: "A card's recurring charges",
    params: IdParams,
    reply: pageOf(Subscription),
  },
  'GET /subscriptions': {
    access: 'unlocked',
    summary: "Every card's recurring charges, soonest first",
    reply: SubscriptionList,
  },
  'POST /subscriptions': {
    access: 'unlocked',
    summary: 'Mark a card purchase as a subscription',
    body: SubscriptionMark,
    reply: SubscriptionList,
  },
  'PATCH /subscriptions/:id': {
    access: 'unlocked',
    summary: "Guard a subscription's price, allow a new one, or unmark it",
    params: IdParams,
    body: SubscriptionChange,
    reply: SubscriptionList,
  },
  'PUT /cards/:id/trial': {
    access: 'unlocked',
    summary: 'Make it a free-trial card, or agree to pay',
    params: IdParams,
    body: TrialChange,
    reply: VirtualCard,
  },
} satisfies RouteTable;
