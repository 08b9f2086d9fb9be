import type { LimitProblem } from '@money-transfer/core/money/spending-limits';
import type { ReactElement } from 'react';
import { Callout } from '../../components/feedback/Callout';
import { goTo } from '../../navigation/routes';

interface LimitCalloutProps {
  problem: LimitProblem;
  /** Runs before Limits opens, to close the sheet. */
  onLeave: () => void;
}

export function LimitCallout({ problem, onLeave }: LimitCalloutProps): ReactElement {
  function openLimits(): void {
    onLeave();
    goTo('OwnLimits');
  }
  const action = problem.isOwn ? { label: 'Open Limits', onPress: openLimits } : undefined;
  return <Callout tone="negative" message={problem.message} action={action} />;
}
