import {
  CableLookup,
  CableLookupQuery,
  MeterLookup,
  MeterLookupQuery,
} from '@money-transfer/core/bills/api';
import type { Feature } from '../../platform/feature';
import type { Api } from '../../platform/http/api';
import type { Services } from '../../app/services';
import { cableKind, lookUpSmartcard } from './cable';
import { electricityKind, lookUpMeter } from './electricity';
import { giftCardKind } from './gift-cards';

function routes(api: Api, services: Services): void {
  api.get(
    '/lookups/cable',
    {
      schema: {
        summary: "Find a smartcard's customer and current bouquet",
        querystring: CableLookupQuery,
        response: { 200: CableLookup },
      },
    },
    ({ session, query }) => lookUpSmartcard(services, session.userId, query),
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
    ({ session, query }) => lookUpMeter(services, session.userId, query),
  );
}

export const bills: Feature = { routes, paymentKinds: [cableKind, electricityKind, giftCardKind] };
