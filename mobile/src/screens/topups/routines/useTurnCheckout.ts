import { formatNairaShort } from '@money-transfer/core/money/naira';
import type { Routine } from '@money-transfer/core/top-ups/routines/api';
import { changeNote, leftOutSentence } from '@money-transfer/core/top-ups/routines/words';
import { purchaseOf } from '@money-transfer/core/top-ups/rules';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { notify } from '../../../components/feedback/notices';
import { usePayment } from '../../../hooks/pay/usePayment';
import { useRoutines } from '../../../hooks/topups/useRoutines';
import { useSavedNumbers } from '../../../hooks/topups/useSavedNumbers';
import type { Change } from '../../../stores/checkout';
import { describeLine } from '../lists/useListCheckout';

const REPRICED: Change = {
  title: 'Something has changed',
  message: 'Nothing was paid. Each change is marked above.',
};

export interface TurnCheckout {
  /** Opens Confirm for the turn that is due, as the server has it at this moment. */
  confirm(): Promise<void>;
  busy: boolean;
}

export function useTurnCheckout(id: string): TurnCheckout {
  const { labelOf } = useSavedNumbers();
  const { refetch } = useRoutines();
  const navigation = useNavigation();
  const [busy, setBusy] = useState(false);
  const pay = usePayment({
    onRepriced: () => void confirm(REPRICED),
    onRefused({ code, message }) {
      if (code === 'product_withdrawn') void confirm(REPRICED);
      else if (code === 'bundle_changed') void confirm({ title: 'Nothing was paid', message });
      else notify.warning('Nothing was paid', message);
    },
  });

  function show({ lines: all, totalKobo }: Routine, change?: Change): void {
    const lines = all.filter(({ reference }) => reference);
    const [first, ...others] = lines.flatMap(({ reference }) => reference ?? []);
    if (!first) return;
    const changes = lines
      .filter(changeNote)
      .map((line) => `${labelOf(line.phone)}: ${changeNote(line)}`);
    const missing = all.filter(({ leftOut }) => leftOut?.reason !== 'has_data');
    pay(
      {
        lines: lines.map(purchaseOf),
        bundles: lines.flatMap(({ bundle }) => bundle ?? []),
        references: [first, ...others],
        amountKobo: totalKobo,
        warnings: [...new Set([...changes, leftOutSentence(missing, labelOf) ?? []].flat())],
        rows: lines.map((line) => ({
          label: labelOf(line.phone),
          value: [
            describeLine(line),
            line.bundle && formatNairaShort(line.amountKobo),
            changeNote(line) && 'changed',
          ]
            .filter(Boolean)
            .join(' · '),
        })),
      },
      change,
    );
  }

  async function confirm(change?: Change): Promise<void> {
    setBusy(true);
    const { data, error } = await refetch();
    setBusy(false);
    if (error) return notify.error("We could not get today's prices", error.message);
    const routine = data?.find((candidate) => candidate.id === id);
    if (routine && navigation.isFocused()) show(routine, change);
  }

  return { confirm: () => confirm(), busy };
}
