import type {
  CableLookup,
  CableLookupQuery,
  MeterLookup,
  MeterLookupQuery,
} from '@money-transfer/core/api/bills';
import type { Page } from '@money-transfer/core/api/common';
import type { Product, ProductCategory } from '@money-transfer/core/api/products';
import { api } from './client';

export const listBillProducts = async (category: ProductCategory): Promise<Product[]> =>
  (await api.get<Page<Product>>('/products', { params: { category } })).items;

export const lookUpSmartcard = (params: CableLookupQuery): Promise<CableLookup> =>
  api.get('/lookups/cable', { params });

export const lookUpMeter = (params: MeterLookupQuery): Promise<MeterLookup> =>
  api.get('/lookups/meter', { params });
