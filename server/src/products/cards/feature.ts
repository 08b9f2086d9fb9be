import { MINUTE_MS, SECOND_MS } from '@money-transfer/core/common/time';
import type { MoneyFeature } from '../../money/deps';
import { approvalExpiry, challenges, retryAnswers } from './approvals/challenges';
import { approvalRoutes } from './approvals/routes';
import { approvalMigrations } from './approvals/tables';
import { authorisationRequests } from './authorise/authorise';
import { clearings } from './clear/clearing';
import { expireHolds } from './clear/holds';
import { disputeNotices } from './disputes/decisions';
import { followDisputes } from './disputes/follow';
import { disputeRoutes } from './disputes/routes';
import { migrations as disputeTables } from './disputes/tables';
import { closingBlocker } from './guards';
import { actionRoutes } from './manage/action-routes';
import { closures, CLOSURES_JOB, retryClosures } from './manage/closing';
import { cardCreation, cardFunding } from './manage/kinds';
import { readRoutes } from './manage/read-routes';
import { merchantRoutes } from './merchants/routes';
import { merchantMigrations } from './merchants/tables';
import { warnOfExpiry } from './replace/expiry';
import { replacementRoutes } from './replace/routes';
import { migrations as replacementTables } from './replace/tables';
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
    ...disputeTables,
    ...replacementTables,
  },
  routes(api, deps) {
    readRoutes(api, deps);
    actionRoutes(api, deps);
    merchantRoutes(api, deps);
    subscriptionRoutes(api, deps);
    approvalRoutes(api, deps);
    replacementRoutes(api, deps);
    disputeRoutes(api, deps);
  },
  paymentKinds: [cardCreation, cardFunding],
  events: [challenges, authorisationRequests, clearings, disputeNotices, closures],
  jobs: [
    approvalExpiry,
    { name: 'card-approval-answers', everyMs: 15 * SECOND_MS, run: retryAnswers },
    { name: CLOSURES_JOB, everyMs: 15 * SECOND_MS, run: retryClosures },
    { name: 'card-subscriptions', everyMs: 15 * SECOND_MS, run: warnOfShortCards },
    { name: 'card-trials', everyMs: MINUTE_MS, run: remindOfTrials },
    { name: 'card-expiry', everyMs: 15 * SECOND_MS, run: warnOfExpiry },
    { name: 'card-disputes', everyMs: MINUTE_MS, run: followDisputes },
    { name: 'card-holds', everyMs: MINUTE_MS, run: expireHolds },
  ],
  closingBlocker,
};
