import type { Page } from '@money-transfer/core/common/api';
import type {
  NetworkHealth,
  NumberChange,
  SavedTopUps,
  SaveListRequest,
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

export const fetchHabits = (): Promise<TopUpHabits> => api.get('/top-ups/habits');

export const fetchHealth = (): Promise<NetworkHealth> => api.get('/top-ups/health');

export const fetchSpending = (): Promise<TopUpSpending> => api.get('/top-ups/spending');

export const quoteAgain = (transactionId: string): Promise<TopUp> =>
  api.get(`/top-ups/again/${encodeURIComponent(transactionId)}`);

export const quoteLines = async (lines: TopUpPurchase[]): Promise<TopUp[]> =>
  (await api.post<Page<TopUp>>('/top-ups/quote', { lines })).items;

export const fetchSaved = (): Promise<SavedTopUps> => api.get('/top-ups/saved');

export const saveNumber = ({
  phone,
  ...change
}: NumberChange & { phone: string }): Promise<SavedTopUps> =>
  api.put(`/top-ups/numbers/${nationalPhone(phone)}`, change);

export const removeNumber = (phone: string): Promise<SavedTopUps> =>
  api.delete(`/top-ups/numbers/${nationalPhone(phone)}`);

export const saveList = (list: SaveListRequest): Promise<SavedTopUps> =>
  api.post('/top-ups/lists', list);

export const removeList = (id: string): Promise<SavedTopUps> => api.delete(`/top-ups/lists/${id}`);

export const setFavourite = ({ id, on }: { id: string; on: boolean }): Promise<SavedTopUps> =>
  (on ? api.put : api.delete)<SavedTopUps>(`/top-ups/favourites/${id}`);

export const setReminders = (on: boolean): Promise<SavedTopUps> =>
  api.put('/top-ups/reminders', { on });
