import type {
  CableLookup,
  CableLookupQuery,
  MeterLookup,
  MeterLookupQuery,
} from '@money-transfer/core/bills/api';
import { api } from '../client/client';
import { REQUEST_TIMEOUT_MS } from '../client/transport';

export const lookUpSmartcard = (query: CableLookupQuery): Promise<CableLookup> =>
  api('GET /lookups/cable', { query, timeoutMs: REQUEST_TIMEOUT_MS });

export const lookUpMeter = (query: MeterLookupQuery): Promise<MeterLookup> =>
  api('GET /lookups/meter', { query, timeoutMs: REQUEST_TIMEOUT_MS });
