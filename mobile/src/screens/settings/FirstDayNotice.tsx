import { firstDayNote } from '@money-transfer/core/money/spending-limits';
import type { ReactElement } from 'react';
import { Callout } from '../../components/feedback/Callout';
import { useFirstDay } from '../../hooks/home/useFirstDay';

export function FirstDayNotice(): ReactElement | null {
  const firstDay = useFirstDay();
  if (!firstDay) return null;
  const cards = 'Cards cannot be revealed, replaced or loosened until then.';
  return (
    <Callout
      icon="shield"
      title="A careful first day"
      message={`${firstDayNote(firstDay)} ${cards}`}
    />
  );
}
