import { HOUR_MS } from '@money-transfer/core/common/time';
import type { MoneyFeature } from '../../money/deps';
import type { Api } from '../../platform/http/api';
import { wholeList } from '../../platform/http/paging';
import { serve } from '../../platform/http/serve';
import type { Platform } from '../../platform/platform';
import { bankLookups, listBanks, lookUpAccount, syncBanks } from './banks';
import { listBeneficiaries, removeBeneficiary, saveBeneficiary } from './beneficiaries';
import { transferKind } from './kind';
import { migrations } from './tables';

function routes(api: Api, deps: Platform): void {
  const { db } = deps;

  serve(api, 'GET /banks', () => listBanks(db).then(wholeList));

  serve(api, 'GET /lookups/bank', ({ session, query }) =>
    lookUpAccount(deps, session.userId, query),
  );

  serve(api, 'GET /beneficiaries', ({ session }) =>
    listBeneficiaries(db, session.userId).then(wholeList),
  );

  serve(api, 'POST /beneficiaries', async ({ session: { userId }, body }) =>
    saveBeneficiary(deps, userId, bankLookups.open(deps, userId, body.lookupId).account),
  );

  serve(api, 'DELETE /beneficiaries/:id', ({ session, params }) =>
    removeBeneficiary(db, session.userId, params.id).then(() => ({})),
  );
}

export const transfers: MoneyFeature = {
  migrations,
  routes,
  paymentKinds: [transferKind],
  jobs: [{ name: 'banks', everyMs: 6 * HOUR_MS, atStartUp: true, run: syncBanks }],
};
