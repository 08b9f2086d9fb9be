import type { MoneyFeature } from '../../money/deps';
import type { Api } from '../../platform/http/api';
import { serve } from '../../platform/http/serve';
import type { Platform } from '../../platform/platform';
import { cableKind, lookUpSmartcard } from './cable';
import { electricityKind, lookUpMeter } from './electricity';
import { giftCardKind } from './gift-cards';

function routes(api: Api, deps: Platform): void {
  serve(api, 'GET /lookups/cable', ({ session, query }) =>
    lookUpSmartcard(deps, session.userId, query),
  );

  serve(api, 'GET /lookups/meter', ({ session, query }) =>
    lookUpMeter(deps, session.userId, query),
  );
}

export const bills: MoneyFeature = {
  routes,
  paymentKinds: [cableKind, electricityKind, giftCardKind],
};
