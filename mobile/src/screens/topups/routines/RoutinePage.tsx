import { formatDay } from '@money-transfer/core/common/wat-format';
import { formatNairaShort } from '@money-transfer/core/money/naira';
import type {
  Routine,
  RoutineChange,
  RoutineLine,
} from '@money-transfer/core/top-ups/routines/api';
import { describeSchedule } from '@money-transfer/core/top-ups/routines/schedule';
import { changeNote, leftOutNote } from '@money-transfer/core/top-ups/routines/words';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/basics/Button';
import { IconButton } from '../../../components/basics/IconButton';
import { Text } from '../../../components/basics/Text';
import { CachedNote } from '../../../components/feedback/CachedNote';
import { Callout } from '../../../components/feedback/Callout';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryState } from '../../../components/feedback/QueryState';
import { failureNotice } from '../../../components/feedback/notices';
import { RemovalDialog } from '../../../components/forms/Removal';
import { SwitchRow } from '../../../components/forms/SwitchRow';
import { ListRow } from '../../../components/layout/ListRow';
import { Page } from '../../../components/layout/Page';
import { Panel } from '../../../components/layout/Panel';
import { Stack } from '../../../components/layout/Stack';
import { BalanceLine } from '../../../components/money/BalanceLine';
import { useOnline } from '../../../hooks/common/useOnline';
import {
  isDue,
  useRoutineChange,
  useRoutineEnding,
  useRoutines,
} from '../../../hooks/topups/useRoutines';
import { useSavedNumbers } from '../../../hooks/topups/useSavedNumbers';
import type { ScreenProps } from '../../../navigation/routes';
import { changeRoutine } from '../../../services/topups/people';
import { SPACE } from '../../../theme/metrics';
import { LineRow } from '../lists/LineRow';
import { Shortfall } from '../Shortfall';
import { writeRoutine } from './RoutineForm';
import { describeNext } from './RoutineList';
import { useTurnCheckout } from './useTurnCheckout';

const CAN_RETURN = ['skipped', 'topped_up', 'has_data'];

interface TurnLineProps {
  line: RoutineLine;
  onSkip: (skip: boolean) => void;
}

function TurnLine({ line, onSkip }: TurnLineProps): ReactElement {
  const label = useSavedNumbers().labelOf(line.phone);
  const { leftOut, reference } = line;
  const note = leftOut ? `Left out: ${leftOutNote(leftOut)}.` : changeNote(line);
  const skip = reference && (
    <View style={styles.skip}>
      <IconButton
        icon="minus-circle"
        size={20}
        colour="muted"
        label={`Skip ${label} this time`}
        onPress={() => onSkip(true)}
      />
    </View>
  );
  const canReturn = leftOut && CAN_RETURN.includes(leftOut.reason);
  return (
    <View style={!!note && styles.noted}>
      <LineRow line={line} action={skip} />
      {!!note && (
        <Callout
          tone={leftOut ? 'neutral' : 'waiting'}
          message={note}
          action={
            canReturn ? { label: `Include ${label}`, onPress: () => onSkip(false) } : undefined
          }
        />
      )}
    </View>
  );
}

function Details({ routine, onEnd }: { routine: Routine; onEnd: () => void }): ReactElement {
  const { id, name, schedule, paused, dueAt, nextAt, lines } = routine;
  const changing = useRoutineChange((change: RoutineChange) => changeRoutine(id, change));
  const change = (body: RoutineChange): void => {
    // A second tap on Skip would otherwise take the turn after, too.
    if (!changing.isPending) changing.mutate(body, { onError: failureNotice('Not changed') });
  };
  const skippable = dueAt ?? (schedule.every === 'bundle' ? null : nextAt);

  return (
    <>
      <Stack gap="xs">
        <Text variant="title">{describeSchedule(schedule)}</Text>
        <Text colour="muted">
          {dueAt ? `Due since ${formatDay(dueAt)}` : describeNext(routine)}. Nothing is paid without
          your PIN.
        </Text>
      </Stack>
      <Panel ruled>
        {lines.map((line) => (
          <TurnLine
            key={line.key}
            line={line}
            onSkip={(skip) => dueAt && change({ turn: { at: dueAt, line: line.key, skip } })}
          />
        ))}
      </Panel>
      <Panel ruled>
        {skippable && (
          <ListRow
            icon="skip-forward"
            title={dueAt ? 'Skip this turn' : `Skip ${formatDay(skippable)}`}
            trailing={null}
            onPress={() => change({ turn: { at: skippable, skip: true } })}
          />
        )}
        <SwitchRow
          icon="pause"
          title="Paused"
          value={paused}
          disabled={changing.isPending}
          onChange={(on) => change({ paused: on })}
        />
        <ListRow
          icon="edit-2"
          title="Change the routine"
          onPress={() => writeRoutine(lines, { id, name, schedule })}
        />
        <ListRow
          icon="trash-2"
          title="Remove the routine"
          destructive
          trailing={null}
          onPress={onEnd}
        />
      </Panel>
    </>
  );
}

/** Where a routine's alert leads. Confirm then opens by itself, and closing it leaves the choices. */
export function RoutinePage({ route, navigation }: ScreenProps<'Routine'>): ReactElement {
  const { id, confirm: wantsConfirm } = route.params;
  const online = useOnline();
  const routines = useRoutines();
  const routine = routines.data?.find((candidate) => candidate.id === id);
  const ending = useRoutineEnding();
  const [leaving, setLeaving] = useState<Routine>();
  const { confirm, busy } = useTurnCheckout(id);

  const openConfirm = useEffectEvent(() => {
    navigation.setParams({ confirm: false });
    if (online) void confirm();
  });
  useEffect(() => void (wantsConfirm && openConfirm()), [wantsConfirm]);

  const footer = routine && isDue(routine) && (
    <>
      <Shortfall priceKobo={routine.totalKobo} />
      <BalanceLine />
      <Button
        label={`Continue with ${formatNairaShort(routine.totalKobo)}`}
        busy={busy}
        disabled={!online}
        onPress={confirm}
      />
    </>
  );
  return (
    <Page title={routine?.name ?? 'Routine'} footer={footer} onRefresh={routines.refetch}>
      <QueryState
        query={{ ...routines, data: routine || !routines.isFetching ? routines.data : undefined }}
      >
        {() =>
          routine ? (
            <Details routine={routine} onEnd={() => setLeaving(routine)} />
          ) : (
            <EmptyState
              drawing="people"
              title="This routine has been removed"
              action={{ label: 'See People', onPress: () => navigation.replace('People') }}
            />
          )
        }
      </QueryState>
      <CachedNote query={routines} align="center" />
      {leaving && (
        <RemovalDialog
          title="Remove this routine?"
          message={`“${leaving.name}” will not ask again. The people on it stay.`}
          id={id}
          removal={ending}
          onRemoved={() => navigation.goBack()}
          onCancel={() => setLeaving(undefined)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  skip: { marginRight: -SPACE.md },
  noted: { paddingBottom: SPACE.md },
});
