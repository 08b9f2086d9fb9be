import type {
  CardActivity,
  CardChange,
  CardHold,
  CardList,
  CardSecrets,
  MonthOfSpending,
  VirtualCard,
  WithdrawalRequest,
} from '@money-transfer/core/cards/api';
import type { Subscription } from '@money-transfer/core/cards/subscriptions/api';
import type { Handover } from '@money-transfer/core/cards/replacement/api';
import type { Page } from '@money-transfer/core/common/api';
import type { Transaction } from '@money-transfer/core/money/api/transactions';
import { api } from '../client/client';
import { withPinIfLoosening } from './loosening';

export interface CardParts {
  holds: CardHold;
  handovers: Handover;
  subscriptions: Subscription;
  spending: MonthOfSpending;
}

/** What takes the transaction PIN and gives the card back. */
export type PinAction = 'unfreeze' | 'open-once' | 'terminate';

export const fetchCards = (): Promise<CardList> => api('GET /cards');

export const fetchCard = (id: string): Promise<VirtualCard> =>
  api('GET /cards/:id', { params: { id } });

export const fetchCardActivity = (id: string, cursor?: string): Promise<Page<CardActivity>> =>
  api('GET /cards/:id/activity', { params: { id }, query: { cursor } });

const CARD_PARTS: { [Part in keyof CardParts]: (id: string) => Promise<Page<CardParts[Part]>> } = {
  handovers: (id) => api('GET /cards/:id/handovers', { params: { id } }),
  holds: (id) => api('GET /cards/:id/holds', { params: { id } }),
  subscriptions: (id) => api('GET /cards/:id/subscriptions', { params: { id } }),
  spending: (id) => api('GET /cards/:id/spending', { params: { id } }),
};

export const fetchCardPart = async <Part extends keyof CardParts>(
  id: string,
  part: Part,
): Promise<CardParts[Part][]> => (await CARD_PARTS[part](id)).items;

export const changeCard = (id: string, change: CardChange): Promise<VirtualCard> =>
  withPinIfLoosening((pin) =>
    api('PATCH /cards/:id', { params: { id }, body: { ...change, pin } }),
  );

export const freezeCard = (id: string): Promise<VirtualCard> =>
  api('POST /cards/:id/freeze', { params: { id } });

export const actOnCard = (id: string, action: PinAction, pin: string): Promise<VirtualCard> =>
  api(`POST /cards/:id/${action}`, { params: { id }, body: { pin } });

export const withdrawFromCard = (id: string, request: WithdrawalRequest): Promise<Transaction> =>
  api('POST /cards/:id/withdraw', { params: { id }, body: request });

/** Never through a query or a mutation: both would keep the reply. */
export const fetchCardSecrets = (id: string, pin?: string): Promise<CardSecrets> =>
  api('POST /cards/:id/reveal', { params: { id }, body: { pin } });
