import { MAX_BATCH_LINES } from '@money-transfer/core/money/limits';
import { formatNairaShort } from '@money-transfer/core/money/naira';
import { purchaseOf } from '@money-transfer/core/top-ups/rules';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { BalanceLine } from '../../../components/money/BalanceLine';
import { Button } from '../../../components/basics/Button';
import { ConfirmDialog } from '../../../components/feedback/ConfirmDialog';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { FieldMessage } from '../../../components/forms/FieldMessage';
import { Grid } from '../../../components/layout/Grid';
import { LoadingState } from '../../../components/feedback/LoadingState';
import { Page } from '../../../components/layout/Page';
import { Panel } from '../../../components/layout/Panel';
import { QueryState } from '../../../components/feedback/QueryState';
import { Section } from '../../../components/layout/Section';
import { Stack } from '../../../components/layout/Stack';
import { useListCheckout } from './useListCheckout';
import { useOnline } from '../../../hooks/common/useOnline';
import { useTopUpScreens } from '../../../hooks/home/useBusinessTerms';
import { useSavedTopUps } from '../../../hooks/topups/useTopUps';
import { goTo, type ScreenProps } from '../../../navigation/routes';
import { clearDraftList, useDraftList } from '../../../stores/top-up-list';
import { DraftLine, isWithdrawn } from './DraftLine';
import { NetworkTrouble } from '../NetworkTrouble';
import { SameAmountSheet } from './SameAmountSheet';
import { SavedLists } from './SavedLists';
import { SaveListButton } from './SaveListButton';
import { Shortfall } from '../Shortfall';

const TITLE = 'Several people';

function AddButtons({ room }: { room: number }): ReactElement {
  const [choosing, setChoosing] = useState(false);
  const screens = useTopUpScreens();
  const full = room <= 0;
  return (
    <Stack gap="sm">
      <Grid columns={2} crampedColumns={1}>
        {screens.map((screen) => (
          <Button
            key={screen}
            kind="secondary"
            compact
            icon="plus"
            label={`Add ${screen.toLowerCase()}`}
            disabled={full}
            onPress={() => goTo(screen, { forList: true })}
          />
        ))}
      </Grid>
      {screens.includes('Airtime') && (
        <Button
          kind="secondary"
          compact
          icon="users"
          label="One amount for several"
          disabled={full}
          onPress={() => setChoosing(true)}
        />
      )}
      {choosing && <SameAmountSheet room={room} onClose={() => setChoosing(false)} />}
      <FieldMessage
        hint={full ? `A list holds at most ${MAX_BATCH_LINES} lines.` : undefined}
        align="center"
      />
    </Stack>
  );
}

export function SeveralPeople({ route, navigation }: ScreenProps<'SeveralPeople'>): ReactElement {
  const wanted = route.params;
  const online = useOnline();
  const saved = useSavedTopUps();
  const listId = useDraftList((draft) => draft.listId);
  const list = saved.data?.lists.find(({ id }) => id === listId);
  const { lines, totalKobo, quoting, problemOf, load, confirm } = useListCheckout();
  const [clearing, setClearing] = useState(false);
  // Lines that are saved nowhere give way to another list only when the user says so.
  const [isInTheWay, setInTheWay] = useState(
    () => !!wanted && lines.length > 0 && useDraftList.getState().edited,
  );

  const open = useEffectEvent(() => {
    if (!wanted || isInTheWay) return;
    clearDraftList();
    load(wanted);
  });
  useEffect(() => open(), [wanted, isInTheWay]);
  // Next time it is priced afresh, and follows any number that has changed its network.
  useEffect(() => () => void (useDraftList.getState().edited || clearDraftList()), []);

  if (quoting) {
    return (
      <Page title={TITLE}>
        <LoadingState />
      </Page>
    );
  }
  if (lines.length === 0) {
    return (
      <Page title={TITLE}>
        <EmptyState
          drawing="people"
          title="Top up everyone with one PIN"
          message="Add up to ten lines of airtime or data. Each gets its own receipt, and its own refund if it fails."
        />
        <AddButtons room={MAX_BATCH_LINES} />
        <QueryState query={saved}>
          {({ lists }) => <SavedLists lists={lists} onChoose={load} />}
        </QueryState>
      </Page>
    );
  }

  const footer = (
    <>
      <Shortfall priceKobo={totalKobo} />
      <BalanceLine />
      <Button
        label={`Continue with ${formatNairaShort(totalKobo)}`}
        disabled={!online || lines.some(isWithdrawn)}
        onPress={confirm}
      />
    </>
  );
  return (
    <Page title={list?.name ?? TITLE} footer={footer}>
      <Section
        title={`${lines.length} of ${MAX_BATCH_LINES} lines. Tap one to change it.`}
        action={{ label: 'Clear', onPress: () => setClearing(true) }}
      >
        <Panel ruled>
          {lines.map((line, index) => (
            <DraftLine key={index} line={line} problem={problemOf(line)} />
          ))}
        </Panel>
        <AddButtons room={MAX_BATCH_LINES - lines.length} />
        <SaveListButton
          lines={lines.map(purchaseOf)}
          list={list}
          onSaved={(kept) => useDraftList.setState({ listId: kept?.id, edited: false })}
        />
      </Section>
      <NetworkTrouble networks={lines.map(({ network }) => network)} />
      <ConfirmDialog
        visible={clearing}
        title="Clear these lines?"
        message="Your saved lists stay as they are."
        confirmLabel="Clear"
        onConfirm={() => {
          setClearing(false);
          clearDraftList();
        }}
        onCancel={() => setClearing(false)}
      />
      <ConfirmDialog
        visible={isInTheWay}
        title="Drop these lines?"
        message="You changed them and did not save them, so they will be lost."
        confirmLabel="Drop them"
        cancelLabel="Keep them"
        onConfirm={() => setInTheWay(false)}
        onCancel={() => navigation.replace('SeveralPeople')}
      />
    </Page>
  );
}
