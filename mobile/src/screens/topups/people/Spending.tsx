import type { TopUpSpending } from '@money-transfer/core/top-ups/api';
import { formatNairaShort, sumKobo } from '@money-transfer/core/money/naira';
import { startOfWatDay } from '@money-transfer/core/common/time';
import { formatDay } from '@money-transfer/core/common/wat-format';
import type { ReactElement } from 'react';
import { BarChart } from '../../../components/money/BarChart';
import { CachedNote } from '../../../components/feedback/CachedNote';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Page } from '../../../components/layout/Page';
import { Panel } from '../../../components/layout/Panel';
import { QueryState } from '../../../components/feedback/QueryState';
import { Section } from '../../../components/layout/Section';
import { Stack } from '../../../components/layout/Stack';
import { Text } from '../../../components/basics/Text';
import { useSavedNumbers } from '../../../hooks/topups/useSavedNumbers';
import { useSpending } from '../../../hooks/topups/useTopUps';

/** "2027-01" is "Jan 2027". */
const monthLabel = (month: string): string =>
  formatDay(startOfWatDay(`${month}-01`)).slice('1 '.length);

/** The months before the first purchase say nothing, and are left out. */
export const monthBars = (
  months: { month: string; totalKobo: number }[],
): { label: string; amountKobo: number }[] =>
  months
    .slice(0, months.findLastIndex(({ totalKobo }) => totalKobo > 0) + 1)
    .map(({ month, totalKobo }) => ({ label: monthLabel(month), amountKobo: totalKobo }));

function Charts({ months, people, complete }: TopUpSpending): ReactElement {
  const { labelOf } = useSavedNumbers();
  const airtimeKobo = sumKobo(months.map((month) => month.airtimeKobo));
  const dataKobo = sumKobo(months.map((month) => month.dataKobo));
  const totalKobo = airtimeKobo + dataKobo;
  if (totalKobo === 0) {
    return (
      <EmptyState
        drawing="stacks"
        title="Nothing in the last six months"
        message="Buy airtime or data, and see here where it goes."
      />
    );
  }

  const byMonth = months.map((it) => ({ ...it, totalKobo: it.airtimeKobo + it.dataKobo }));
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
          <BarChart bars={monthBars(byMonth)} />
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
