import type {
  MerchantList,
  MerchantNaming,
  MerchantPairing,
} from '@money-transfer/core/cards/merchants/api';
import { api } from '../client/client';

export const fetchMerchants = (): Promise<MerchantList> => api('GET /merchants');

export const renameMerchant = (body: MerchantNaming): Promise<MerchantList> =>
  api('POST /merchants/names', { body });

export const pairMerchants = (body: MerchantPairing): Promise<MerchantList> =>
  api('POST /merchants/pairs', { body });
