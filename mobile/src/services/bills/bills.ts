import type {
  CableLookup,
  CableLookupQuery,
  MeterLookup,
  MeterLookupQuery,
} from '@money-transfer/core/bills/api';
import { api } from '../client/client';
import { REQUEST_TIMEOUT_MS } from '../client/transport';

export const lookUpSmartcard = (params: CableLookupQuery): Promise<CableLookup> =>
  api.get('/lookups/cable', { params, timeout: REQUEST_TIMEOUT_MS });

export const lookUpMeter = (params: MeterLookupQuery): Promise<MeterLookup> =>
  api.get('/lookups/meter', { params, timeout: REQUEST_TIMEOUT_MS });
