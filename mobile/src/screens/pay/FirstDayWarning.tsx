import { firstDayAllowance } from '@money-transfer/core/money/spending-limits';
import type { ReactElement } from 'react';
import { Callout } from '../../components/feedback/Callout';
import { useFirstDay } from '../../hooks/home/useFirstDay';
import { draftPurchases, type PaymentDraft } from '../../services/pay/payments';

export function FirstDayWarning({ draft }: { draft: PaymentDraft }): ReactElement | null {
  const firstDay = useFirstDay();
  if (!firstDay) return null;
  const makesCard = draftPurchases(draft).some(({ type }) => type === 'card_create');
  const card = makesCard ? " You can see the new card's details only after that." : '';
  return (
    <Callout
      icon="shield"
      title="A careful first day"
      message={firstDayAllowance(firstDay) + card}
    />
  );
}
