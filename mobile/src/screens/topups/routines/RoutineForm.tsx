import { MAX_BATCH_LINES } from '@money-transfer/core/money/limits';
import type { TopUp } from '@money-transfer/core/top-ups/api';
import { NICKNAME_MAX_LENGTH, readNickname } from '@money-transfer/core/top-ups/nickname';
import type { NewRoutine, Routine } from '@money-transfer/core/top-ups/routines/api';
import type { Schedule } from '@money-transfer/core/top-ups/routines/schedule';
import { purchaseOf } from '@money-transfer/core/top-ups/rules';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/basics/Button';
import { Text } from '../../../components/basics/Text';
import { Callout } from '../../../components/feedback/Callout';
import { FieldMessage } from '../../../components/forms/FieldMessage';
import { FormField } from '../../../components/forms/FormField';
import { Grid } from '../../../components/layout/Grid';
import { Page } from '../../../components/layout/Page';
import { Panel } from '../../../components/layout/Panel';
import { Section } from '../../../components/layout/Section';
import { useFormRequest } from '../../../hooks/common/useFormRequest';
import { useOnline } from '../../../hooks/common/useOnline';
import { useReaderForm } from '../../../hooks/common/useReaderForm';
import { useTopUpScreens } from '../../../hooks/home/useBusinessTerms';
import { useRoutineChange } from '../../../hooks/topups/useRoutines';
import { useSavedNumbers } from '../../../hooks/topups/useSavedNumbers';
import { goTo, type ScreenProps } from '../../../navigation/routes';
import { changeRoutine, startRoutine } from '../../../services/topups/people';
import { setRoutineLines, useRoutineLines } from '../../../stores/routine-lines';
import { RemoveButton } from '../../../components/forms/Removal';
import { LineRow } from '../lists/LineRow';
import { ScheduleFields, USUAL_SCHEDULES } from './ScheduleFields';
import { UsualLinesSheet } from './UsualLinesSheet';

const READERS = { name: readNickname };

/** With an `id`, the form changes that routine. */
export type RoutineStart = Partial<Pick<Routine, 'id' | 'name' | 'schedule'>>;

export function writeRoutine(lines: TopUp[], start: RoutineStart = {}): void {
  setRoutineLines(lines);
  goTo('RoutineForm', start);
}

function Lines({ error }: { error?: string }): ReactElement {
  const { labelOf } = useSavedNumbers();
  const { lines } = useRoutineLines();
  const [choosing, setChoosing] = useState(false);
  const screens = useTopUpScreens();
  const isFull = lines.length >= MAX_BATCH_LINES;
  return (
    <Section title="Who gets what">
      {lines.length > 0 && (
        <Panel ruled>
          {lines.map((line, index) => (
            <LineRow
              key={index}
              line={line}
              action={
                <RemoveButton
                  name={labelOf(line.phone)}
                  onPress={() => setRoutineLines(lines.filter((_, place) => place !== index))}
                />
              }
            />
          ))}
        </Panel>
      )}
      <FieldMessage
        error={error}
        hint={isFull ? `A routine holds at most ${MAX_BATCH_LINES} lines.` : undefined}
      />
      <Button
        kind="secondary"
        compact
        icon="users"
        label="Choose people"
        onPress={() => setChoosing(true)}
      />
      <Grid columns={2} crampedColumns={1}>
        {screens.map((screen) => (
          <Button
            key={screen}
            kind="secondary"
            compact
            icon="plus"
            label={`Add ${screen.toLowerCase()}`}
            disabled={isFull}
            onPress={() => goTo(screen, { forList: true, forRoutine: true })}
          />
        ))}
      </Grid>
      {choosing && <UsualLinesSheet onClose={() => setChoosing(false)} />}
    </Section>
  );
}

export function RoutineForm({ route, navigation }: ScreenProps<'RoutineForm'>): ReactElement {
  const { id, name = 'Family' } = route.params;
  const online = useOnline();
  const { lines } = useRoutineLines();
  const form = useReaderForm(READERS, { name });
  const [schedule, setSchedule] = useState<Schedule>(
    route.params.schedule ?? USUAL_SCHEDULES.month,
  );
  const saving = useRoutineChange((routine: NewRoutine) =>
    id ? changeRoutine(id, routine) : startRoutine(routine),
  );
  const request = useFormRequest(form, async (values) => {
    if (lines.length === 0) return;
    const saved = await saving.mutateAsync({ ...values, schedule, lines: lines.map(purchaseOf) });
    if (!navigation.isFocused()) return;
    if (id) navigation.goBack();
    else navigation.replace('Routine', { id: saved.id });
  });

  // A refusal is of what was sent, and goes once that has been changed.
  const sent = saving.variables;
  const problem =
    sent?.schedule === schedule && sent.lines.length === lines.length && request.problem;
  const footer = (
    <>
      {!!problem && <Callout tone="negative" message={problem} />}
      <Button
        label="Save routine"
        busy={request.busy}
        disabled={!online}
        onPress={request.submit}
      />
    </>
  );
  const isEmpty = form.formState.isSubmitted && lines.length === 0;
  return (
    <Page title={id ? 'Change routine' : 'New routine'} footer={footer}>
      <Lines error={isEmpty ? 'Add at least one person.' : undefined} />
      <ScheduleFields schedule={schedule} onChange={setSchedule} />
      <FormField
        control={form.control}
        name="name"
        label="Routine name"
        maxLength={2 * NICKNAME_MAX_LENGTH}
      />
      <Text variant="caption" colour="muted">
        An alert asks you at 9 am on the day. Nothing is paid without your PIN.
      </Text>
    </Page>
  );
}
