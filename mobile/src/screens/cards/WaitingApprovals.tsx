import { describeMerchant } from '@money-transfer/core/cards/merchants/merchant';
import { formatNaira } from '@money-transfer/core/money/naira';
import type { ReactElement } from 'react';
import { Callout } from '../../components/feedback/Callout';
import { useWaitingApprovals } from '../../hooks/cards/useApprovals';
import { useHasCards } from '../../hooks/cards/useCards';
import { goTo } from '../../navigation/routes';

/** For someone who comes back from a checkout without tapping its alert. */
export function WaitingApprovals({ cardId }: { cardId?: string }): ReactElement | null {
  const newest = useWaitingApprovals(useHasCards() || !!cardId)[0];
  if (!newest) return null;
  return (
    <Callout
      tone="waiting"
      icon="shield"
      title="A card payment is waiting for you"
      message={`${formatNaira(newest.amountKobo)} at ${describeMerchant(newest.merchant).name}.`}
      action={{
        label: 'Review it',
        onPress: () => goTo('CardApproval', { approvalId: newest.id }),
      }}
    />
  );
}
