import { formatDay } from '@money-transfer/core/common/wat-format';
import { formatNairaShort } from '@money-transfer/core/money/naira';
import type { Routine } from '@money-transfer/core/top-ups/routines/api';
import { describeSchedule } from '@money-transfer/core/top-ups/routines/schedule';
import type { ReactElement } from 'react';
import { Pill } from '../../../components/basics/Pill';
import { ListRow } from '../../../components/layout/ListRow';
import { Panel } from '../../../components/layout/Panel';
import { Section } from '../../../components/layout/Section';
import { isDue, useRoutines } from '../../../hooks/topups/useRoutines';
import { useSavedNumbers } from '../../../hooks/topups/useSavedNumbers';
import { goTo } from '../../../navigation/routes';
import { writeRoutine } from './RoutineForm';

export function describeNext({ paused, nextAt }: Routine): string {
  if (paused) return 'Paused';
  return nextAt ? `Next on ${formatDay(nextAt)}` : 'Next when a new bundle runs out';
}

/** With `confirm`, a tap goes on to Confirm. */
export function RoutineRow({
  routine,
  confirm,
}: {
  routine: Routine;
  confirm?: boolean;
}): ReactElement {
  const { labelOf } = useSavedNumbers();
  const { id, name, schedule, lines, totalKobo } = routine;
  const open = (): void => goTo('Routine', { id, confirm });
  if (!isDue(routine)) {
    return (
      <ListRow
        icon="calendar"
        title={name}
        subtitle={`${describeSchedule(schedule)} · ${describeNext(routine)}`}
        onPress={open}
      />
    );
  }
  const who = new Set(lines.flatMap(({ phone, reference }) => (reference ? labelOf(phone) : [])));
  return (
    <ListRow
      icon="calendar"
      title={`${name} is due`}
      subtitle={[...who].join(', ')}
      value={<Pill label={`Pay ${formatNairaShort(totalKobo)}`} tone="waiting" />}
      onPress={open}
    />
  );
}

export function RoutineList(): ReactElement {
  const routines = useRoutines().data ?? [];
  return (
    <Section title="Routines">
      <Panel ruled>
        {routines.map((routine) => (
          <RoutineRow key={routine.id} routine={routine} />
        ))}
        <ListRow
          icon="plus"
          title="New routine"
          subtitle={
            routines.length === 0 ? 'On the 25th, every Friday, or when data runs out' : undefined
          }
          onPress={() => writeRoutine([])}
        />
      </Panel>
    </Section>
  );
}
