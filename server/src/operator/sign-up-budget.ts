import type { SignUpBudget } from '../identity/deps';
import { raiseFlag } from '../money/flags/raise';
import type { Deps } from '../platform/platform';

export const signUpBudgetOf = (
  { db, clock }: Deps<'db' | 'clock'>,
  smsPerHour: number,
): SignUpBudget => ({
  smsPerHour,
  onExhausted: () =>
    raiseFlag(db, clock.now(), {
      kind: 'sms_budget_exhausted',
      subject: 'sign-ups',
      summary: `Sign-ups used their ${smsPerHour} SMS for the hour, and more were turned away.`,
    }),
});
