import { MINUTE_MS, SECOND_MS } from '@money-transfer/core/common/time';
import type { Feature } from '../../platform/feature';
import { actionRoutes } from './manage/action-routes';
import { authorisationRequests } from './authorise/authorise';
import { clearingNotices } from './clear/clearing';
import { closureNotices, retryClosures } from './manage/closing';
import { closingBlocker } from './guards';
import { expireHolds } from './clear/holds';
import { cardCreation, cardFunding } from './manage/kinds';
import { readRoutes } from './manage/read-routes';
import { warnOfShortCards } from './subscriptions/subscriptions';
import { migrations } from './tables';

export const cards: Feature = {
  migrations,
  routes(api, services) {
    readRoutes(api, services);
    actionRoutes(api, services);
  },
  paymentKinds: [cardCreation, cardFunding],
  notices: [authorisationRequests, clearingNotices, closureNotices],
  jobs: [
    { name: 'card-closures', everyMs: 15 * SECOND_MS, run: retryClosures },
    { name: 'card-subscriptions', everyMs: 15 * SECOND_MS, run: warnOfShortCards },
    { name: 'card-holds', everyMs: MINUTE_MS, run: expireHolds },
  ],
  closingBlocker,
};
