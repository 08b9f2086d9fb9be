import type { Page } from '@money-transfer/core/common/api';
import type {
  Bank,
  BankLookup,
  BankLookupQuery,
  Beneficiary,
} from '@money-transfer/core/transfers/api';
import { api } from '../client/client';
import { REQUEST_TIMEOUT_MS } from '../client/transport';

export const listBanks = async (): Promise<Bank[]> => (await api.get<Page<Bank>>('/banks')).items;

export const lookUpAccount = (params: BankLookupQuery): Promise<BankLookup> =>
  api.get('/lookups/bank', { params, timeout: REQUEST_TIMEOUT_MS });

export const listBeneficiaries = async (): Promise<Beneficiary[]> =>
  (await api.get<Page<Beneficiary>>('/beneficiaries')).items;

export const saveBeneficiary = (lookupId: string): Promise<Beneficiary> =>
  api.post('/beneficiaries', { lookupId });

export const removeBeneficiary = (id: string): Promise<unknown> =>
  api.delete(`/beneficiaries/${id}`);
