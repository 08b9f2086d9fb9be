import type {
  CableLookup,
  CableLookupQuery,
  MeterLookup,
  MeterLookupQuery,
} from '@money-transfer/core/api/bills';
import { api } from './client';

export const lookUpSmartcard = (params: CableLookupQuery): Promise<CableLookup> =>
  api.get('/lookups/cable', { params });

export const lookUpMeter = (params: MeterLookupQuery): Promise<MeterLookup> =>
  api.get('/lookups/meter', { params });
