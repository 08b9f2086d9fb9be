import { formatPhone } from '@money-transfer/core/people/phone';
import { guessNetwork, NETWORK_NAMES } from '@money-transfer/core/top-ups/networks';
import type { NumberStatus, PersonHistory } from '@money-transfer/core/top-ups/people/api';
import { describeEnd, isRunningOut } from '@money-transfer/core/top-ups/people/running-out';
import { purchaseKey, purchaseOf } from '@money-transfer/core/top-ups/rules';
import { formatNairaShort } from '@money-transfer/core/money/naira';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/basics/Button';
import { IconButton } from '../../../components/basics/IconButton';
import { Mark } from '../../../components/basics/Mark';
import { Pill } from '../../../components/basics/Pill';
import { CachedNote } from '../../../components/feedback/CachedNote';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryState } from '../../../components/feedback/QueryState';
import { Grid } from '../../../components/layout/Grid';
import { ListRow } from '../../../components/layout/ListRow';
import { Page } from '../../../components/layout/Page';
import { Panel } from '../../../components/layout/Panel';
import { Section } from '../../../components/layout/Section';
import { Stack } from '../../../components/layout/Stack';
import { BarChart } from '../../../components/money/BarChart';
import { TransactionRows } from '../../../components/money/TransactionRows';
import { useTopUpScreens } from '../../../hooks/home/useBusinessTerms';
import { usePeople, usePersonHistory } from '../../../hooks/topups/usePeople';
import { useSavedNumbers } from '../../../hooks/topups/useSavedNumbers';
import { goTo, type ScreenProps } from '../../../navigation/routes';
import { describeLine } from '../lists/useListCheckout';
import { CheaperPlanNote } from '../plans/CheaperPlan';
import { writeRoutine } from '../routines/RoutineForm';
import { useBuyTopUp } from '../useBuyTopUp';
import { personMark } from './PeopleSheet';
import { PersonSheet, type Person } from './PersonSheet';
import { monthBars } from './Spending';

interface NumberPanelProps {
  number: NumberStatus;
  now: Date;
  onEdit: () => void;
}

function NumberPanel({
  number: { phone, data, usual },
  now,
  onEdit,
}: NumberPanelProps): ReactElement {
  const book = useSavedNumbers();
  const buy = useBuyTopUp();
  const screens = useTopUpScreens();
  const network = book.saved.get(phone)?.network ?? guessNetwork(phone);
  const number = formatPhone(phone);
  return (
    <Stack gap="sm">
      <Panel ruled>
        <ListRow
          leading={<Mark {...personMark(book, phone)} />}
          title={number}
          subtitle={[network && NETWORK_NAMES[network], data && `Data ${describeEnd(data, now)}`]
            .filter(Boolean)
            .join(' · ')}
          action={
            <IconButton
              icon="edit-2"
              size={18}
              colour="muted"
              label={`Edit ${number}`}
              onPress={onEdit}
            />
          }
        />
        {usual.map((topUp) => (
          <ListRow
            key={purchaseKey(purchaseOf(topUp))}
            title={topUp.bundle ? 'Usual data' : 'Usual airtime'}
            subtitle={describeLine(topUp)}
            value={
              <Pill
                label={`Buy for ${formatNairaShort(topUp.amountKobo)}`}
                tone={topUp.bundle && data && isRunningOut(data, now) ? 'waiting' : 'brand'}
              />
            }
            onPress={() => buy(topUp)}
          />
        ))}
      </Panel>
      <CheaperPlanNote phone={phone} network={network} />
      <Grid columns={2} crampedColumns={1}>
        {screens.map((screen) => (
          <Button
            key={screen}
            kind="secondary"
            compact
            icon={screen === 'Data' ? 'wifi' : 'phone'}
            label={screen}
            aria-label={`${screen} for ${number}`}
            onPress={() => goTo(screen, { phone })}
          />
        ))}
      </Grid>
    </Stack>
  );
}

function Costs({ months, complete, receipts }: PersonHistory): ReactElement {
  if (receipts.length === 0) {
    return (
      <EmptyState
        drawing="stacks"
        title="Nothing bought yet"
        message="What they cost each month, and their receipts, will be here."
      />
    );
  }
  const bars = monthBars(months);
  return (
    <>
      {bars.length > 0 && (
        <Section title={complete ? 'Cost by month' : 'Cost by month, of your latest top-ups'}>
          <Panel>
            <BarChart bars={bars} />
          </Panel>
        </Section>
      )}
      <Section title="Receipts">
        <TransactionRows transactions={receipts} />
      </Section>
    </>
  );
}

export function PersonPage({ route, navigation }: ScreenProps<'Person'>): ReactElement {
  const { phone } = route.params;
  const { labelOf } = useSavedNumbers();
  const { people, now } = usePeople();
  const history = usePersonHistory(phone);
  const [editing, setEditing] = useState<Person>();
  const person = people.find(({ numbers }) => numbers.some((number) => number.phone === phone));
  const numbers = person?.numbers ?? [{ phone, usual: [] }];
  const name = person?.name;

  function leaveWith(removed: string): void {
    const other = numbers.find((number) => number.phone !== removed);
    if (other) navigation.setParams({ phone: other.phone });
    else navigation.goBack();
  }

  return (
    <Page title={labelOf(phone)} onRefresh={history.refetch}>
      {numbers.map((number) => (
        <NumberPanel
          key={number.phone}
          number={number}
          now={now}
          onEdit={() => setEditing({ phone: number.phone, name })}
        />
      ))}
      <Panel ruled>
        <ListRow
          icon="calendar"
          title="Start a routine"
          onPress={() =>
            writeRoutine(
              numbers.flatMap(({ usual }) => usual.slice(0, 1)),
              { name },
            )
          }
        />
        {name ? (
          <ListRow icon="plus" title="Add another number" onPress={() => setEditing({ name })} />
        ) : (
          <ListRow
            icon="user-plus"
            title="Give them a name"
            onPress={() => setEditing({ phone })}
          />
        )}
      </Panel>
      <QueryState query={history}>{(data) => <Costs {...data} />}</QueryState>
      <CachedNote query={history} align="center" />
      {editing && (
        <PersonSheet
          person={editing}
          removable={!!editing.phone}
          everyNumber={!!editing.phone}
          onRemoved={leaveWith}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Page>
  );
}
