import type { TopUpSpending } from '@money-transfer/core/api/top-ups';
import { formatNairaShort, sumKobo } from '@money-transfer/core/money';
import { startOfWatDay } from '@money-transfer/core/time';
import { formatDay } from '@money-transfer/core/wat-format';
import type { ReactElement } from 'react';
import { BarChart } from '../../components/BarChart';
import { CachedNote } from '../../components/CachedNote';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/Page';
import { Panel } from '../../components/Panel';
import { QueryState } from '../../components/QueryState';
import { Section } from '../../components/Section';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useNumberBook } from '../../hooks/useNumberBook';
import { useSpending } from '../../hooks/useTopUps';

/** "2027-01" is "Jan 2027". */
const monthLabel = (month: string): string =>
  formatDay(startOfWatDay(`${month}-01`)).slice('1 '.length);

function Charts({ months, people, complete }: TopUpSpending): ReactElement {
  const { labelOf } = useNumberBook();
  const airtimeKobo = sumKobo(months.map((month) => month.airtimeKobo));
  const dataKobo = sumKobo(months.map((month) => month.dataKobo));
  const totalKobo = airtimeKobo + dataKobo;
  if (totalKobo === 0) {
    return (
      <EmptyState
        icon="bar-chart-2"
        title="Nothing in the last six months"
        message="Buy airtime or data, and see here where it goes."
      />
    );
  }

  const byMonth = months.map((it) => ({
    label: monthLabel(it.month),
    amountKobo: it.airtimeKobo + it.dataKobo,
  }));
  const byPerson = people.map((it) => ({ label: labelOf(it.phone), amountKobo: it.totalKobo }));
  const othersKobo = totalKobo - sumKobo(byPerson.map(({ amountKobo }) => amountKobo));
  if (othersKobo > 0) byPerson.push({ label: 'Everyone else', amountKobo: othersKobo });

  return (
    <>
      <Stack gap="xs">
        <Text colour="muted" align="center">
          {complete
            ? 'Delivered in the last six months'
            : 'Your latest top-ups; older ones are left out'}
        </Text>
        <Text variant="balance" align="center">
          {formatNairaShort(totalKobo)}
        </Text>
        <Text colour="muted" align="center">
          Airtime {formatNairaShort(airtimeKobo)} · Data {formatNairaShort(dataKobo)}
        </Text>
      </Stack>
      <Section title="By month">
        <Panel>
          {/* The months before the first purchase say nothing. */}
          <BarChart
            bars={byMonth.slice(0, byMonth.findLastIndex((bar) => bar.amountKobo > 0) + 1)}
          />
        </Panel>
      </Section>
      <Section title="By person">
        <Panel>
          <BarChart bars={byPerson} />
        </Panel>
      </Section>
    </>
  );
}

export function Spending(): ReactElement {
  const spending = useSpending();
  return (
    <Page title="Airtime and data spending" onRefresh={spending.refetch}>
      <QueryState query={spending}>{(data) => <Charts {...data} />}</QueryState>
      <CachedNote query={spending} align="center" />
    </Page>
  );
}
