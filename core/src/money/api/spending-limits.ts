import { z } from 'zod';
import { AmountKobo, Kobo, Moment, Pin, typed } from '../../common/api';
import { readSmsCode } from '../../common/fields';

export const FirstDay = z.object({
  endsAt: Moment,
  leftKobo: Kobo.describe('What may still leave the wallet until then, fees included.'),
});
export type FirstDay = z.infer<typeof FirstDay>;

const OwnLimits = z.object({
  ownDailyMaxKobo: AmountKobo.nullable().describe('Null leaves only the usual daily limit.'),
  transfersOff: z.boolean(),
});
export type OwnLimits = z.infer<typeof OwnLimits>;

export const SpendingLimits = OwnLimits.extend({
  dailyMaxKobo: Kobo.describe('The usual daily limit. The lower of the two applies.'),
  spentTodayKobo: Kobo,
  firstDay: FirstDay.nullable().describe(
    'The 24 hours after a new device, a reset or a restore. No card is revealed, replaced or loosened in them.',
  ),
});
export type SpendingLimits = z.infer<typeof SpendingLimits>;

export const LimitsChange = OwnLimits.partial();
export type LimitsChange = z.infer<typeof LimitsChange>;

export const LooseningRequest = LimitsChange.extend({ pin: Pin.describe('The transaction PIN.') });
export type LooseningRequest = z.infer<typeof LooseningRequest>;

export const LooseningCode = z.object({ code: typed(readSmsCode) });
