import type {
  CardActivity,
  CardChange,
  CardHold,
  CardList,
  CardSecrets,
  MonthOfSpending,
  Subscription,
  VirtualCard,
  WithdrawalRequest,
} from '@money-transfer/core/cards/api';
import type { Page } from '@money-transfer/core/common/api';
import type { Transaction } from '@money-transfer/core/money/api/transactions';
import { api } from '../client/client';

export interface CardParts {
  holds: CardHold;
  subscriptions: Subscription;
  spending: MonthOfSpending;
}

/** What takes the transaction PIN and gives the card back. */
export type PinAction = 'unfreeze' | 'open-once' | 'terminate';

export const fetchCards = (): Promise<CardList> => api.get('/cards');

export const fetchCard = (id: string): Promise<VirtualCard> => api.get(`/cards/${id}`);

export const fetchCardActivity = (id: string, cursor?: string): Promise<Page<CardActivity>> =>
  api.get(`/cards/${id}/activity`, { params: { cursor } });

export const fetchCardPart = async <Part extends keyof CardParts>(
  id: string,
  part: Part,
): Promise<CardParts[Part][]> =>
  (await api.get<Page<CardParts[Part]>>(`/cards/${id}/${part}`)).items;

export const changeCard = (id: string, change: CardChange): Promise<VirtualCard> =>
  api.patch(`/cards/${id}`, change);

export const freezeCard = (id: string): Promise<VirtualCard> => api.post(`/cards/${id}/freeze`);

export const actOnCard = (id: string, action: PinAction, pin: string): Promise<VirtualCard> =>
  api.post(`/cards/${id}/${action}`, { pin });

export const withdrawFromCard = (id: string, request: WithdrawalRequest): Promise<Transaction> =>
  api.post(`/cards/${id}/withdraw`, request);

/** Never through a query or a mutation: both would keep the reply. */
export const fetchCardSecrets = (id: string, pin: string): Promise<CardSecrets> =>
  api.post(`/cards/${id}/reveal`, { pin });
