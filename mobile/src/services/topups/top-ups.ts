import type {
  NetworkHealth,
  NumberChange,
  Recheck,
  SavedTopUps,
  SaveListRequest,
  Saving,
  TopUp,
  TopUpHabits,
  TopUpPurchase,
  TopUpSpending,
} from '@money-transfer/core/top-ups/api';
import { isBundle, type Bundle } from '@money-transfer/core/top-ups/bundles';
import { nationalPhone } from '@money-transfer/core/people/phone';
import { api } from '../client/client';
import { listProducts } from '../pay/products';

export const listBundles = async (): Promise<Bundle[]> =>
  (await listProducts('data')).filter(isBundle);

export const fetchHabits = (): Promise<TopUpHabits> => api('GET /top-ups/habits');

export const fetchSavings = async (): Promise<Saving[]> =>
  (await api('GET /top-ups/savings')).items;

export const fetchHealth = (): Promise<NetworkHealth> => api('GET /top-ups/health');

export const fetchSpending = (): Promise<TopUpSpending> => api('GET /top-ups/spending');

export const quoteAgain = (transactionId: string): Promise<TopUp> =>
  api('GET /top-ups/again/:id', { params: { id: transactionId } });

export const quoteLines = async (
  lines: TopUpPurchase[],
  { keepNetworks = false } = {},
): Promise<TopUp[]> => (await api('POST /top-ups/quote', { body: { lines, keepNetworks } })).items;

export const recheckTopUp = (id: string): Promise<Recheck> =>
  api('POST /top-ups/recheck/:id', { params: { id } });

export const fetchSaved = (): Promise<SavedTopUps> => api('GET /top-ups/saved');

export const saveNumber = ({
  phone,
  ...change
}: NumberChange & { phone: string }): Promise<SavedTopUps> =>
  api('PUT /top-ups/numbers/:phone', { params: { phone: nationalPhone(phone) }, body: change });

export const removeNumber = (phone: string): Promise<SavedTopUps> =>
  api('DELETE /top-ups/numbers/:phone', { params: { phone: nationalPhone(phone) } });

/** With an `id`, that list is changed. */
export const saveList = ({
  id,
  ...list
}: SaveListRequest & { id?: string }): Promise<SavedTopUps> =>
  id
    ? api('PUT /top-ups/lists/:id', { params: { id }, body: list })
    : api('POST /top-ups/lists', { body: list });

export const removeList = (id: string): Promise<SavedTopUps> =>
  api('DELETE /top-ups/lists/:id', { params: { id } });

export const setFavourite = ({ id, on }: { id: string; on: boolean }): Promise<SavedTopUps> =>
  api(`${on ? 'PUT' : 'DELETE'} /top-ups/favourites/:id`, { params: { id } });

export const setReminders = (on: boolean): Promise<SavedTopUps> =>
  api('PUT /top-ups/reminders', { body: { on } });
