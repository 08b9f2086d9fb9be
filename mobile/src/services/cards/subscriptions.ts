import type { VirtualCard } from '@money-transfer/core/cards/api';
import type {
  SubscriptionChange,
  SubscriptionList,
  SubscriptionMark,
} from '@money-transfer/core/cards/subscriptions/api';
import { api } from '../client/client';
import { withPinIfLoosening } from './loosening';

export const fetchSubscriptions = (): Promise<SubscriptionList> => api('GET /subscriptions');

export const markSubscription = (mark: SubscriptionMark): Promise<SubscriptionList> =>
  withPinIfLoosening((pin) => api('POST /subscriptions', { body: { ...mark, pin } }));

export const changeSubscription = (
  id: string,
  change: SubscriptionChange,
): Promise<SubscriptionList> =>
  withPinIfLoosening((pin) =>
    api('PATCH /subscriptions/:id', { params: { id }, body: { ...change, pin } }),
  );

export const setTrial = (id: string, days: number): Promise<VirtualCard> =>
  withPinIfLoosening((pin) => api('PUT /cards/:id/trial', { params: { id }, body: { days, pin } }));

export const agreeToPay = (id: string, pin: string): Promise<VirtualCard> =>
  api('PUT /cards/:id/trial', { params: { id }, body: { days: null, pin } });
