import { MAX_BATCH_LINES } from '@money-transfer/core/money/limits';
import { formatNairaShort } from '@money-transfer/core/money/naira';
import { purchaseOf } from '@money-transfer/core/top-ups/rules';
import { useState, type ReactElement } from 'react';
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
import { useSavedTopUps } from '../../../hooks/topups/useTopUps';
import { goTo } from '../../../navigation/routes';
import { clearDraftList, useDraftList } from '../../../stores/top-up-list';
import { DraftLine, isWithdrawn } from './DraftLine';
import { NetworkTrouble } from '../NetworkTrouble';
import { SavedLists } from './SavedLists';
import { SaveListButton } from './SaveListButton';
import { Shortfall } from '../Shortfall';

const TITLE = 'Several people';

function AddButtons({ full = false }: { full?: boolean }): ReactElement {
  return (
    <Stack gap="sm">
      <Grid columns={2} crampedColumns={1}>
        {(['Airtime', 'Data'] as const).map((screen) => (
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
      <FieldMessage
        hint={full ? `A list holds at most ${MAX_BATCH_LINES} lines.` : undefined}
        align="center"
      />
    </Stack>
  );
}

export function SeveralPeople(): ReactElement {
  const online = useOnline();
  const saved = useSavedTopUps();
  const name = useDraftList((draft) => draft.name);
  const { lines, totalKobo, quoting, problemOf, load, confirm } = useListCheckout();
  const [clearing, setClearing] = useState(false);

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
        <AddButtons />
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
    <Page title={TITLE} footer={footer}>
      <Section
        title={`${lines.length} of ${MAX_BATCH_LINES} lines`}
        action={{ label: 'Clear', onPress: () => setClearing(true) }}
      >
        <Panel ruled>
          {lines.map((line, index) => (
            <DraftLine key={index} line={line} problem={problemOf(line)} />
          ))}
        </Panel>
        <AddButtons full={lines.length >= MAX_BATCH_LINES} />
        <SaveListButton lines={lines.map(purchaseOf)} name={name} />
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
    </Page>
  );
}
