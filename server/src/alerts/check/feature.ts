import { MINUTE_MS } from '@money-transfer/core/common/time';
import type { Feature } from '../../platform/feature';
import { serve } from '../../platform/http/serve';
import { rateLimit } from '../../platform/rate-limits';
import { checkText } from './check';

// The app asks as its user types, and again with each piece of news.
const limitChecks = rateLimit({ name: 'alert-check', max: 240, windowMs: MINUTE_MS });

export const check: Feature = {
  routes(api, deps) {
    serve(api, 'POST /alerts/check', async ({ session: { userId }, body }) => {
      await limitChecks(deps, userId);
      return checkText(deps, userId, body.text);
    });
  },
};
