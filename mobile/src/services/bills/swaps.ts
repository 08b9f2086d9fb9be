import type { Swap, SwapRate, SwapRequest } from '@money-transfer/core/swaps/api';
import { api } from '../client/client';

export const listSwapRates = async (): Promise<SwapRate[]> => (await api('GET /swaps/rates')).items;

export const listRecentSwaps = async (): Promise<Swap[]> =>
  (await api('GET /swaps', { query: {} })).items;

export const fetchSwap = (id: string): Promise<Swap> => api('GET /swaps/:id', { params: { id } });

export const startSwap = (request: SwapRequest): Promise<Swap> =>
  api('POST /swaps', { body: request });

export const markSwapSent = (id: string): Promise<Swap> =>
  api('POST /swaps/:id/sent', { params: { id } });

export const cancelSwap = (id: string): Promise<Swap> =>
  api('POST /swaps/:id/cancel', { params: { id } });
