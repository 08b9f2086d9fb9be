import { pageOf } from '@money-transfer/core/api/common';
import { Product, ProductQuery } from '@money-transfer/core/api/products';
import { CatalogueNotice } from '@money-transfer/core/partners/catalogue';
import { MINUTE_MS } from '@money-transfer/core/time';
import type { Feature } from '../feature';
import { wholeList } from '../http/paging';
import { listProducts } from './products';
import { syncCatalogue } from './sync';
import { migrations } from './tables';

export const catalogue: Feature = {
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
  notices: [
    { type: 'catalogue_changed', from: ['biller'], schema: CatalogueNotice, handle: syncCatalogue },
  ],
  chores: [{ name: 'catalogue', everyMs: 15 * MINUTE_MS, atStartUp: true, run: syncCatalogue }],
};
