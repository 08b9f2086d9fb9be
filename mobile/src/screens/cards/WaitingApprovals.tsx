import type { CardApproval } from '@money-transfer/core/cards/approvals';
import { formatNaira } from '@money-transfer/core/money/naira';
import type { ReactElement } from 'react';
import { Callout } from '../../components/feedback/Callout';
import { useWaitingApprovals } from '../../hooks/cards/useApprovals';
import { useHasCards } from '../../hooks/cards/useCards';
import { useMerchantOf } from '../../hooks/cards/useMerchants';
import { goTo } from '../../navigation/routes';

/** For someone who comes back from a checkout without tapping its alert. */
export function WaitingApprovals({ cardId }: { cardId?: string }): ReactElement | null {
  const newest = useWaitingApprovals(useHasCards() || !!cardId)[0];
  return newest ? <Reminder approval={newest} /> : null;
}

function Reminder({
  approval: { id, amountKobo, merchant },
}: {
  approval: CardApproval;
}): ReactElement {
  const { name } = useMerchantOf()(merchant);
  return (
    <Callout
      tone="waiting"
      icon="shield"
      title="A card payment is waiting for you"
      message={`${formatNaira(amountKobo)} at ${name}.`}
      action={{
        label: 'Review it',
        onPress: () => goTo('CardApproval', { approvalId: id }),
      }}
    />
  );
}
