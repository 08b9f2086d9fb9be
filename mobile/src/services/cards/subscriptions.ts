import type { VirtualCard } from '@money-transfer/core/cards/api';
import type {
  SubscriptionChange,
  SubscriptionList,
  SubscriptionMark,
} from '@money-transfer/core/cards/subscriptions/api';
import { api } from '../client/client';
import { withPinIfLoosening } from './loosening';

export const fetchSubscriptions = (): Promise<SubscriptionList> => api('GET /subscriptions');

export const markSubscription = (body: SubscriptionMark): Promise<SubscriptionList> =>
  api('POST /subscriptions', { body });

export const changeSubscription = (
  id: string,
  change: SubscriptionChange,
): Promise<SubscriptionList> =>
  withPinIfLoosening((pin) =>
    api('PATCH /subscriptions/:id', { params: { id }, body: { ...change, pin } }),
  );

/** Null days agree to pay. */
export const setTrial = (id: string, days: number | null, pin?: string): Promise<VirtualCard> =>
  api('PUT /cards/:id/trial', { params: { id }, body: { days, pin } });
