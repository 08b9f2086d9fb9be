import { isInUse } from '@money-transfer/core/cards/rules';
import { watDay } from '@money-transfer/core/common/time';
import { formatDay } from '@money-transfer/core/common/wat-format';
import { useState, type ReactElement } from 'react';
import { Callout } from '../../../components/feedback/Callout';
import { FilterChips } from '../../../components/forms/FilterChips';
import { PickerSheet } from '../../../components/forms/PickerSheet';
import { SwitchRow } from '../../../components/forms/SwitchRow';
import { ListRow } from '../../../components/layout/ListRow';
import { TransactionPinSheet } from '../../../components/money/TransactionPinSheet';
import { showChanged } from '../../../hooks/cards/useCards';
import { useMerchantOf } from '../../../hooks/cards/useMerchants';
import { useToday } from '../../../hooks/common/useToday';
import { agreeToPay, setTrial } from '../../../services/cards/subscriptions';
import { useCardTap } from '../useCardTap';
import type { CardProps } from '../WithCard';

const LENGTHS = [3, 7, 14, 30].map((days) => ({ value: String(days), label: `${days} days` }));
const USUAL_DAYS = 7;
const TITLE = 'Free-trial card';
const PROMISE = 'Passes the merchant’s check, and pays nothing unless you agree.';
const QUESTION = 'The trial ends in';

/** For a card that is yet to be made. */
export function TrialChoice({
  days,
  onChange,
}: {
  days?: number;
  onChange: (days?: number) => void;
}): ReactElement {
  return (
    <>
      <SwitchRow
        title={TITLE}
        subtitle={PROMISE}
        value={!!days}
        onChange={(isOn) => onChange(isOn ? USUAL_DAYS : undefined)}
      />
      {!!days && (
        <FilterChips
          label={QUESTION}
          choices={LENGTHS}
          value={String(days)}
          onChange={(chosen) => onChange(Number(chosen))}
        />
      )}
    </>
  );
}

export function TrialRow({ card: { id, controls } }: CardProps): ReactElement {
  const [picking, setPicking] = useState(false);
  const { send } = useCardTap();
  return (
    <>
      <ListRow
        icon="clock"
        title={TITLE}
        subtitle={
          controls.trial ? `The trial ends on ${formatDay(controls.trial.endsAt)}.` : PROMISE
        }
        onPress={() => setPicking(true)}
      />
      <PickerSheet
        label={QUESTION}
        visible={picking}
        value={undefined}
        choices={LENGTHS}
        onChange={(days) => send(() => setTrial(id, Number(days)))}
        onClose={() => setPicking(false)}
      />
    </>
  );
}

export function TrialNotice({
  card,
  onAgree,
}: CardProps & { onAgree: () => void }): ReactElement | null {
  const { trial } = card.controls;
  const merchantOf = useMerchantOf();
  const today = useToday();
  if (!trial || !isInUse(card)) return null;
  const which = trial.merchant ? `Your trial of ${merchantOf(trial.merchant).name}` : 'Your trial';
  const ends = watDay(new Date(trial.endsAt)) < today ? 'ended' : 'ends';
  return (
    <Callout
      icon="clock"
      title={TITLE}
      message={`${which} ${ends} on ${formatDay(trial.endsAt)}. This card pays nothing unless you agree.`}
      // A decline's own notice offers the same.
      action={
        card.lastDecline?.reason === 'free_trial'
          ? undefined
          : { label: 'Agree to pay', onPress: onAgree }
      }
    />
  );
}

export function AgreementSheet({
  card,
  ...sheet
}: CardProps & { visible: boolean; onClose: () => void }): ReactElement {
  return (
    <TransactionPinSheet
      {...sheet}
      waitsOutFirstDay="loosen a card's controls"
      title="Agree to pay"
      message="From now on it pays like any other card, from the money on it."
      onSubmit={(pin) => showChanged(agreeToPay(card.id, pin))}
    />
  );
}
