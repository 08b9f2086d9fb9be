import { pageOf } from '@money-transfer/core/common/api';
import { MINUTE_MS } from '@money-transfer/core/common/time';
import { Product, ProductQuery } from '@money-transfer/core/money/api/products';
import { CatalogueNotice } from '@money-transfer/core/partners/catalogue';
import { wholeList } from '../../platform/http/paging';
import type { MoneyFeature } from '../deps';
import { listProducts } from './products';
import { syncCatalogue } from './sync';
import { migrations } from './tables';

export const catalogue: MoneyFeature = {
  migrations,
  routes(api, { db }) {
    api.get(
      '/products',
      {
        schema: {
          summary: 'What is on sale',
          querystring: ProductQuery,
          response: { 200: pageOf(Product) },
        },
      },
      ({ query }) => listProducts(db, query).then(wholeList),
    );
  },
  events: [
    { type: 'catalogue_changed', from: ['biller'], schema: CatalogueNotice, handle: syncCatalogue },
  ],
  jobs: [{ name: 'catalogue', everyMs: 15 * MINUTE_MS, atStartUp: true, run: syncCatalogue }],
};
