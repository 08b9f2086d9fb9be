import { MINUTE_MS, SECOND_MS } from '@money-transfer/core/common/time';
import type { MoneyFeature } from '../../money/deps';
import { approvalExpiry, challenges, retryAnswers } from './approvals/challenges';
import { approvalRoutes } from './approvals/routes';
import { approvalMigrations } from './approvals/tables';
import { authorisationRequests } from './authorise/authorise';
import { clearings } from './clear/clearing';
import { expireHolds } from './clear/holds';
import { closingBlocker } from './guards';
import { actionRoutes } from './manage/action-routes';
import { closures, retryClosures } from './manage/closing';
import { cardCreation, cardFunding } from './manage/kinds';
import { readRoutes } from './manage/read-routes';
import { merchantRoutes } from './merchants/routes';
import { merchantMigrations } from './merchants/tables';
import { subscriptionRoutes } from './subscriptions/routes';
import { warnOfShortCards } from './subscriptions/shortfalls';
import { subscriptionMigrations } from './subscriptions/tables';
import { remindOfTrials } from './subscriptions/trials';
import { migrations } from './tables';

export const cards: MoneyFeature = {
  migrations: {
    ...migrations,
    ...merchantMigrations,
    ...subscriptionMigrations,
    ...approvalMigrations,
  },
  routes(api, deps) {
    readRoutes(api, deps);
    actionRoutes(api, deps);
    merchantRoutes(api, deps);
    subscriptionRoutes(api, deps);
    approvalRoutes(api, deps);
  },
  paymentKinds: [cardCreation, cardFunding],
  events: [challenges, authorisationRequests, clearings, closures],
  jobs: [
    approvalExpiry,
    { name: 'card-approval-answers', everyMs: 15 * SECOND_MS, run: retryAnswers },
    { name: 'card-closures', everyMs: 15 * SECOND_MS, run: retryClosures },
    { name: 'card-subscriptions', everyMs: 15 * SECOND_MS, run: warnOfShortCards },
    { name: 'card-trials', everyMs: MINUTE_MS, run: remindOfTrials },
    { name: 'card-holds', everyMs: MINUTE_MS, run: expireHolds },
  ],
  closingBlocker,
};
