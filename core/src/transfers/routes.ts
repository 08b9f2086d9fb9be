import { Done, IdParams, pageOf } from '../common/api';
import type { RouteTable } from '../common/route';
import { Bank, BankLookup, BankLookupQuery, Beneficiary, SaveBeneficiaryRequest } from './api';

export const TRANSFER_ROUTES = {
  'GET /banks': {
    access: 'unlocked',
    summary: 'The banks that can be paid',
    reply: pageOf(Bank),
  },
  'GET /lookups/bank': {
    access: 'unlocked',
    summary: "Find an account holder's name",
    query: BankLookupQuery,
    reply: BankLookup,
  },
  'GET /beneficiaries': {
    access: 'unlocked',
    summary: 'Saved bank accounts',
    reply: pageOf(Beneficiary),
  },
  'POST /beneficiaries': {
    access: 'unlocked',
    summary: 'Save the account that a lookup found',
    body: SaveBeneficiaryRequest,
    reply: Beneficiary,
  },
  'DELETE /beneficiaries/:id': {
    access: 'unlocked',
    summary: 'Remove a saved account',
    params: IdParams,
    reply: Done,
  },
} satisfies RouteTable;
