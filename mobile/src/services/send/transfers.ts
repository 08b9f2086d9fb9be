import type {
  Bank,
  BankLookup,
  BankLookupQuery,
  Beneficiary,
} from '@money-transfer/core/transfers/api';
import { api } from '../client/client';
import { REQUEST_TIMEOUT_MS } from '../client/transport';

export const listBanks = async (): Promise<Bank[]> => (await api('GET /banks')).items;

export const lookUpAccount = (query: BankLookupQuery): Promise<BankLookup> =>
  api('GET /lookups/bank', { query, timeoutMs: REQUEST_TIMEOUT_MS });

export const listBeneficiaries = async (): Promise<Beneficiary[]> =>
  (await api('GET /beneficiaries')).items;

export const saveBeneficiary = (lookupId: string): Promise<Beneficiary> =>
  api('POST /beneficiaries', { body: { lookupId } });

export const removeBeneficiary = (id: string): Promise<unknown> =>
  api('DELETE /beneficiaries/:id', { params: { id } });
