import { HOUR_MS, MINUTE_MS } from '@money-transfer/core/common/time';
import type { MoneyFeature } from '../../money/deps';
import { totalFinishedDays } from './day-totals';
import { watchFloats } from './floats';
import { migrations } from './tables';

export const reports: MoneyFeature = {
  migrations,
  jobs: [
    { name: 'day-totals', everyMs: HOUR_MS, run: totalFinishedDays },
    { name: 'floats', everyMs: 5 * MINUTE_MS, run: watchFloats },
  ],
};
