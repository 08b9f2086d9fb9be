import type { Page } from '@money-transfer/core/common/api';
import type { Swap, SwapRate, SwapRequest } from '@money-transfer/core/swaps/api';
import { api } from '../client/client';

export const listSwapRates = async (): Promise<SwapRate[]> =>
  (await api.get<Page<SwapRate>>('/swaps/rates')).items;

export const listRecentSwaps = async (): Promise<Swap[]> =>
  (await api.get<Page<Swap>>('/swaps')).items;

export const fetchSwap = (id: string): Promise<Swap> => api.get(`/swaps/${id}`);

export const startSwap = (request: SwapRequest): Promise<Swap> => api.post('/swaps', request);

export const markSwapSent = (id: string): Promise<Swap> => api.post(`/swaps/${id}/sent`);

export const cancelSwap = (id: string): Promise<Swap> => api.post(`/swaps/${id}/cancel`);
