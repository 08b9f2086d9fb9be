import { Done, IdParams, pageOf } from '@money-transfer/core/common/api';
import { HOUR_MS } from '@money-transfer/core/common/time';
import {
  Bank,
  BankLookup,
  BankLookupQuery,
  Beneficiary,
  SaveBeneficiaryRequest,
} from '@money-transfer/core/transfers/api';
import type { MoneyFeature } from '../../money/deps';
import type { Api } from '../../platform/http/api';
import { wholeList } from '../../platform/http/paging';
import type { Platform } from '../../platform/platform';
import { bankLookups, listBanks, lookUpAccount, syncBanks } from './banks';
import { listBeneficiaries, removeBeneficiary, saveBeneficiary } from './beneficiaries';
import { transferKind } from './kind';
import { migrations } from './tables';

function routes(api: Api, deps: Platform): void {
  const { db } = deps;

  api.get(
    '/banks',
    { schema: { summary: 'The banks that can be paid', response: { 200: pageOf(Bank) } } },
    () => listBanks(db).then(wholeList),
  );

  api.get(
    '/lookups/bank',
    {
      schema: {
        summary: "Find an account holder's name",
        querystring: BankLookupQuery,
        response: { 200: BankLookup },
      },
    },
    ({ session, query }) => lookUpAccount(deps, session.userId, query),
  );

  api.get(
    '/beneficiaries',
    { schema: { summary: 'Saved bank accounts', response: { 200: pageOf(Beneficiary) } } },
    ({ session }) => listBeneficiaries(db, session.userId).then(wholeList),
  );

  api.post(
    '/beneficiaries',
    {
      schema: {
        summary: 'Save the account that a lookup found',
        body: SaveBeneficiaryRequest,
        response: { 200: Beneficiary },
      },
    },
    async ({ session: { userId }, body }) =>
      saveBeneficiary(deps, userId, bankLookups.open(deps, userId, body.lookupId).account),
  );

  api.delete(
    '/beneficiaries/:id',
    { schema: { summary: 'Remove a saved account', params: IdParams, response: { 200: Done } } },
    ({ session, params }) => removeBeneficiary(db, session.userId, params.id).then(() => ({})),
  );
}

export const transfers: MoneyFeature = {
  migrations,
  routes,
  paymentKinds: [transferKind],
  jobs: [{ name: 'banks', everyMs: 6 * HOUR_MS, atStartUp: true, run: syncBanks }],
};
