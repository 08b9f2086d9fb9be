import { MINUTE_MS } from '@money-transfer/core/common/time';
import { CatalogueNotice } from '@money-transfer/core/partners/catalogue';
import { wholeList } from '../../platform/http/paging';
import { serve } from '../../platform/http/serve';
import type { MoneyFeature } from '../deps';
import { asSoldBy, listProducts } from './products';
import { syncCatalogue } from './sync';
import { migrations } from './tables';

export const catalogue: MoneyFeature = {
  migrations,
  routes(api, { db, business }) {
    serve(api, 'GET /products', async ({ query }) =>
      wholeList(asSoldBy(business, await listProducts(db, query))),
    );
  },
  events: [
    { type: 'catalogue_changed', from: ['biller'], schema: CatalogueNotice, react: syncCatalogue },
  ],
  jobs: [{ name: 'catalogue', everyMs: 15 * MINUTE_MS, atStartUp: true, run: syncCatalogue }],
};
