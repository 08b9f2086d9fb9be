import { after, DAY_MS, startOfWatDay, watDay } from '@money-transfer/core/common/time';
import { countOf } from '@money-transfer/core/common/words';
import { formatNairaShort } from '@money-transfer/core/money/naira';
import type { DayTotals } from '@money-transfer/core/stall/api';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/basics/IconButton';
import { Text } from '../../components/basics/Text';
import { CachedNote } from '../../components/feedback/CachedNote';
import { Callout } from '../../components/feedback/Callout';
import { QueryState } from '../../components/feedback/QueryState';
import { dayLabel } from '../../components/layout/days';
import { OlderButton } from '../../components/layout/OlderButton';
import { Page } from '../../components/layout/Page';
import { Panel } from '../../components/layout/Panel';
import { Section } from '../../components/layout/Section';
import { Stack } from '../../components/layout/Stack';
import { useToday } from '../../hooks/common/useToday';
import { useDayTotals, useOpenCredits } from '../../hooks/stall/useStall';
import type { ScreenProps } from '../../navigation/routes';
import { paymentLabel, CreditRows } from '../check/CreditRows';
import { HandoverSheet } from '../check/HandoverSheet';
import { useHandovers, type Parts } from '../check/useHandovers';
import { EveningSummary } from './EveningSummary';

function Totals({ credits, inKobo, outKobo, pendingOutKobo }: DayTotals): ReactElement {
  const otherKobo = inKobo - credits.totalKobo;
  const other = otherKobo > 0 ? `, and ${formatNairaShort(otherKobo)} of other money in` : '';
  const pending = pendingOutKobo > 0 ? `. ${formatNairaShort(pendingOutKobo)} more is pending` : '';
  return (
    <Panel>
      <Stack gap="xs">
        <Text variant="label" colour="muted">
          In
        </Text>
        <Text variant="amount" colour="positive">
          {formatNairaShort(inKobo)}
        </Text>
        <Text
          variant="caption"
          colour="muted"
        >{`${countOf(credits.count, 'payment')} received${other}`}</Text>
      </Stack>
      <Stack gap="xs">
        <Text variant="label" colour="muted">
          Out
        </Text>
        <Text variant="amount">{formatNairaShort(outKobo)}</Text>
        <Text variant="caption" colour="muted">{`Fees included${pending}`}</Text>
      </Stack>
    </Panel>
  );
}

function NotHandedOver({ day, credits, open }: DayTotals): ReactElement | null {
  const list = useOpenCredits(day);
  const [settled, setSettled] = useState<Parts>();
  const actions = useHandovers(setSettled);
  if (credits.count === 0) return null;
  return (
    <Section title="Not handed over">
      <Text weight={600}>
        {open.count === 0
          ? 'Nothing. Every payment is settled with its customer.'
          : `${countOf(open.count, 'payment')}, ${formatNairaShort(open.totalKobo)}`}
      </Text>
      {open.count > 0 && (
        <QueryState query={list}>
          {(items) => <CreditRows credits={items} now={list.dataUpdatedAt} actions={actions} />}
        </QueryState>
      )}
      <OlderButton label="Show earlier" query={list} />
      {settled?.[0].handover && (
        <Callout
          icon="check"
          message={`Handed over for ${paymentLabel(settled)}.`}
          action={{ label: 'Add a note, or undo', onPress: () => actions.open(settled) }}
        />
      )}
      {actions.opened && (
        <HandoverSheet
          parts={actions.opened}
          onChanged={setSettled}
          onClose={() => actions.open(undefined)}
        />
      )}
    </Section>
  );
}

export function TradingDay({ route, navigation }: ScreenProps<'TradingDay'>): ReactElement {
  const today = useToday();
  const day = route.params?.day ?? today;
  const totals = useDayTotals(day);
  const moveBy = (days: number): void =>
    navigation.setParams({ day: watDay(after(startOfWatDay(day), days * DAY_MS)) });
  return (
    <Page title="The day" onRefresh={totals.refetch}>
      <Stack gap="sm">
        <Stack row gap="sm">
          <IconButton icon="chevron-left" label="Day before" onPress={() => moveBy(-1)} />
          <Text variant="title" align="center" style={styles.day}>
            {dayLabel(day, today)}
          </Text>
          <IconButton
            icon="chevron-right"
            label="Day after"
            disabled={day >= today}
            onPress={() => moveBy(1)}
          />
        </Stack>
        <QueryState query={totals}>{(data) => <Totals {...data} />}</QueryState>
        <CachedNote query={totals} />
      </Stack>
      {totals.data && <NotHandedOver key={day} {...totals.data} />}
      <EveningSummary />
    </Page>
  );
}

const styles = StyleSheet.create({ day: { flex: 1 } });
