import { Done, IdParams, pageOf } from '@money-transfer/core/common/api';
import {
  Bank,
  BankLookup,
  BankLookupQuery,
  Beneficiary,
  SaveBeneficiaryRequest,
} from '@money-transfer/core/transfers/api';
import { HOUR_MS } from '@money-transfer/core/common/time';
import type { Feature } from '../../platform/feature';
import type { Api } from '../../platform/http/api';
import { wholeList } from '../../platform/http/paging';
import type { Services } from '../../app/services';
import { bankLookups, listBanks, lookUpAccount, syncBanks } from './banks';
import { listBeneficiaries, removeBeneficiary, saveBeneficiary } from './beneficiaries';
import { transferKind } from './kind';
import { migrations } from './tables';

function routes(api: Api, services: Services): void {
  const { db } = services;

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
    ({ session, query }) => lookUpAccount(services, session.userId, query),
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
      saveBeneficiary(services, userId, bankLookups.open(services, userId, body.lookupId).account),
  );

  api.delete(
    '/beneficiaries/:id',
    { schema: { summary: 'Remove a saved account', params: IdParams, response: { 200: Done } } },
    ({ session, params }) => removeBeneficiary(db, session.userId, params.id).then(() => ({})),
  );
}

export const transfers: Feature = {
  migrations,
  routes,
  paymentKinds: [transferKind],
  jobs: [{ name: 'banks', everyMs: 6 * HOUR_MS, atStartUp: true, run: syncBanks }],
};
