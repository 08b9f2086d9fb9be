import type {
  Bank,
  BankLookup,
  BankLookupQuery,
  Beneficiary,
} from '@money-transfer/core/transfers/api';
import { DAY_MS } from '@money-transfer/core/common/time';
import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import type { RequestFailure } from '../../services/client/failure';
import { listBanks, listBeneficiaries, lookUpAccount } from '../../services/send/transfers';
import { useTabQuery } from '../common/useTabQuery';

const BENEFICIARIES_KEY = ['beneficiaries'];

export const useBanks = (): UseQueryResult<Bank[]> =>
  useQuery({
    queryKey: ['banks'],
    queryFn: listBanks,
    staleTime: DAY_MS,
    meta: { persist: true, sameForEveryone: true },
  });

/** Asks whose account it is, as soon as there is a whole number and a bank. */
export const useAccountLookup = (account?: BankLookupQuery): UseQueryResult<BankLookup> =>
  useQuery({
    queryKey: ['bank-lookup', account],
    queryFn: account ? () => lookUpAccount(account) : skipToken,
    // Asking again in the background could only lose a name that has been found.
    staleTime: 'static',
    gcTime: 0,
    retry: false,
  });

export const useBeneficiaries = (): UseQueryResult<Beneficiary[]> =>
  useQuery({
    queryKey: BENEFICIARIES_KEY,
    queryFn: listBeneficiaries,
    meta: { persist: true },
    ...useTabQuery(),
  });

/** Saves or removes a beneficiary. */
export function useBeneficiaryChange(
  change: (id: string) => Promise<unknown>,
): UseMutationResult<unknown, RequestFailure, string> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: change,
    // Not awaited, since offline it waits for the connection. A lost answer may hide a change too.
    onSettled: () => void client.invalidateQueries({ queryKey: BENEFICIARIES_KEY }),
  });
}
