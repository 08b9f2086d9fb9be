import { MAX_BATCH_LINES } from '@money-transfer/core/money/limits';
import type { TopUp } from '@money-transfer/core/top-ups/api';
import { purchaseKey, purchaseOf } from '@money-transfer/core/top-ups/rules';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button } from '../../../components/basics/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { failureNotice, notify } from '../../../components/feedback/notices';
import { SwitchRow } from '../../../components/forms/SwitchRow';
import { ListRow } from '../../../components/layout/ListRow';
import { Panel } from '../../../components/layout/Panel';
import { Sheet } from '../../../components/layout/Sheet';
import { usePeople } from '../../../hooks/topups/usePeople';
import { useSavedNumbers } from '../../../hooks/topups/useSavedNumbers';
import { useSavedTopUps } from '../../../hooks/topups/useTopUps';
import { quoteLines } from '../../../services/topups/top-ups';
import { addRoutineLines, setRoutineLines, useRoutineLines } from '../../../stores/routine-lines';
import { describeLine } from '../lists/useListCheckout';

const MAX_OFFERED = 40;

const keyOf = (topUp: TopUp): string => purchaseKey(purchaseOf(topUp));

/** Fills a routine from saved lists, and from what people usually get. */
export function UsualLinesSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { labelOf } = useSavedNumbers();
  const { lines } = useRoutineLines();
  const lists = useSavedTopUps().data?.lists ?? [];
  const usual = usePeople()
    .people.flatMap(({ numbers }) => numbers.flatMap((number) => number.usual))
    .slice(0, MAX_OFFERED);
  const has = (topUp: TopUp): boolean => lines.some((line) => keyOf(line) === keyOf(topUp));
  const quote = useMutation({
    mutationFn: (list: (typeof lists)[number]) => quoteLines(list.lines),
    onSuccess(quoted) {
      const added = quoted.filter((line) => !has(line));
      if (lines.length + added.length > MAX_BATCH_LINES) {
        return notify.warning('Not added', `A routine holds at most ${MAX_BATCH_LINES} lines.`);
      }
      addRoutineLines(...added);
      onClose();
    },
    onError: failureNotice('Not added'),
  });

  return (
    <Sheet
      visible
      title="Choose people"
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      {lists.length + usual.length === 0 && (
        <EmptyState
          drawing="people"
          title="Nobody to choose yet"
          message="Whoever you top up is offered here. For now, add airtime or data."
        />
      )}
      <Panel ruled bare>
        {lists.map((list) => (
          <ListRow
            key={list.id}
            icon="bookmark"
            title={list.name}
            subtitle="Everyone on this list"
            onPress={() => quote.isPending || quote.mutate(list)}
          />
        ))}
        {usual.map((topUp) => (
          <SwitchRow
            key={keyOf(topUp)}
            title={`${labelOf(topUp.phone)}: ${describeLine(topUp)}`}
            value={has(topUp)}
            disabled={!has(topUp) && lines.length >= MAX_BATCH_LINES}
            onChange={(on) =>
              on
                ? addRoutineLines(topUp)
                : setRoutineLines(lines.filter((line) => keyOf(line) !== keyOf(topUp)))
            }
          />
        ))}
      </Panel>
    </Sheet>
  );
}
