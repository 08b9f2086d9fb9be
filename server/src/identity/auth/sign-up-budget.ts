// A sign-up is the only way to have us text a number that nobody has verified, and each SMS costs
// money. So the whole installation has a budget for them.
import { HOUR_MS } from '@money-transfer/core/common/time';
import { tooFast } from '../../platform/http/refusal';
import type { Deps } from '../../platform/platform';
import { countRequest, readCount, type Counted, type RateLimit } from '../../platform/rate-limits';
import type { IdentityDeps } from '../deps';

type BudgetDeps = Deps<'db' | 'clock'> & Pick<IdentityDeps, 'signUpBudget'>;

const EVERYONE = 'all';

const limitOf = ({ signUpBudget }: BudgetDeps): RateLimit => ({
  name: 'sign-up-sms',
  max: signUpBudget.smsPerHour,
  windowMs: HOUR_MS,
});

/** A number that has a wallet counts too, or the budget would show which numbers do. */
export async function spendSignUpSms(deps: BudgetDeps): Promise<Counted> {
  const counted = await countRequest(deps, limitOf(deps), EVERYONE);
  if (counted.left >= 0) return counted;
  await counted.undo();
  await deps.signUpBudget.onExhausted();
  throw tooFast(counted.windowLeftMs, 'We cannot take more sign-ups just now.');
}

export const signUpSmsThisHour = (deps: BudgetDeps): Promise<number> =>
  readCount(deps, limitOf(deps), EVERYONE);
