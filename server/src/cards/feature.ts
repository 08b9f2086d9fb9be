import { MINUTE_MS, SECOND_MS } from '@money-transfer/core/time';
import type { Feature } from '../feature';
import { actionRoutes } from './action-routes';
import { authorisationRequests } from './authorise';
import { clearingNotices } from './clearing';
import { closureNotices, retryClosures } from './closing';
import { closingBlocker } from './guards';
import { expireHolds } from './holds';
import { cardCreation, cardFunding } from './kinds';
import { readRoutes } from './read-routes';
import { warnOfShortCards } from './subscriptions';
import { migrations } from './tables';

export const cards: Feature = {
  migrations,
  routes(api, services) {
    readRoutes(api, services);
    actionRoutes(api, services);
  },
  paymentKinds: [cardCreation, cardFunding],
  notices: [authorisationRequests, clearingNotices, closureNotices],
  chores: [
    { name: 'card-closures', everyMs: 15 * SECOND_MS, run: retryClosures },
    { name: 'card-subscriptions', everyMs: 15 * SECOND_MS, run: warnOfShortCards },
    { name: 'card-holds', everyMs: MINUTE_MS, run: expireHolds },
  ],
  closingBlocker,
};
