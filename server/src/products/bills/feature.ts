import {
  CableLookup,
  CableLookupQuery,
  MeterLookup,
  MeterLookupQuery,
} from '@money-transfer/core/bills/api';
import type { MoneyFeature } from '../../money/deps';
import type { Api } from '../../platform/http/api';
import type { Platform } from '../../platform/platform';
import { cableKind, lookUpSmartcard } from './cable';
import { electricityKind, lookUpMeter } from './electricity';
import { giftCardKind } from './gift-cards';

function routes(api: Api, deps: Platform): void {
  api.get(
    '/lookups/cable',
    {
      schema: {
        summary: "Find a smartcard's customer and current bouquet",
        querystring: CableLookupQuery,
        response: { 200: CableLookup },
      },
    },
    ({ session, query }) => lookUpSmartcard(deps, session.userId, query),
  );

  api.get(
    '/lookups/meter',
    {
      schema: {
        summary: "Find a meter's customer",
        querystring: MeterLookupQuery,
        response: { 200: MeterLookup },
      },
    },
    ({ session, query }) => lookUpMeter(deps, session.userId, query),
  );
}

export const bills: MoneyFeature = {
  routes,
  paymentKinds: [cableKind, electricityKind, giftCardKind],
};
