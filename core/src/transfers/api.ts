import { z } from 'zod';
import { readAccountNumber } from '../common/fields';
import { Code, Id, Moment, Token, typed } from '../common/api';

export const Bank = z.object({ code: z.string(), name: z.string() });
export type Bank = z.infer<typeof Bank>;

export const BankLookupQuery = z.object({
  bankCode: Code,
  accountNumber: typed(readAccountNumber),
});
export type BankLookupQuery = z.infer<typeof BankLookupQuery>;

export const BankLookup = z.object({ lookupId: z.string(), accountName: z.string() });
export type BankLookup = z.infer<typeof BankLookup>;

export const Beneficiary = z.object({
  id: Id,
  userId: Id,
  bankCode: z.string(),
  bankName: z.string(),
  accountNumber: z.string(),
  accountName: z.string(),
  createdAt: Moment,
});
export type Beneficiary = z.infer<typeof Beneficiary>;

export const SaveBeneficiaryRequest = z.object({ lookupId: Token });
