import { formatNairaShort } from '@money-transfer/core/money/naira';
import {
  describeEnd,
  isCurrent,
  isRunningOut,
} from '@money-transfer/core/top-ups/people/running-out';
import { topUpLabel } from '@money-transfer/core/top-ups/rules';
import type { ReactElement } from 'react';
import { Mark } from '../../../components/basics/Mark';
import { Pill } from '../../../components/basics/Pill';
import { ListRow } from '../../../components/layout/ListRow';
import { Panel } from '../../../components/layout/Panel';
import { useTopUpScreens } from '../../../hooks/home/useBusinessTerms';
import { usePeople } from '../../../hooks/topups/usePeople';
import { isDue, useRoutines } from '../../../hooks/topups/useRoutines';
import { useSavedNumbers } from '../../../hooks/topups/useSavedNumbers';
import { goTo } from '../../../navigation/routes';
import { RoutineRow } from '../routines/RoutineList';
import { useBuyTopUp } from '../useBuyTopUp';
import { HomeBuyAgain } from './BuyAgainStrip';
import { personMark } from './PeopleSheet';

const MAX_DUE_SHOWN = 2;

/** The routines that are due, whoever runs out next, and the way to everyone else. */
function PeoplePanel(): ReactElement {
  const book = useSavedNumbers();
  const buy = useBuyTopUp();
  const { people, now } = usePeople();
  const due = (useRoutines().data ?? []).filter(isDue);

  // Someone whom a due routine is about to renew is not asked about twice.
  const seenTo = due.flatMap(({ lines }) => lines.filter((line) => line.reference && line.bundle));
  const next = people
    .map(({ numbers }) => numbers[0])
    .find(
      ({ phone, data }) =>
        data &&
        !data.pending &&
        isCurrent(data, now) &&
        !seenTo.some((line) => line.phone === phone),
    );
  const data = next?.data;

  return (
    <>
      <Panel ruled>
        {due.slice(0, MAX_DUE_SHOWN).map((routine) => (
          <RoutineRow key={routine.id} routine={routine} confirm />
        ))}
        {data && (
          <ListRow
            leading={<Mark {...personMark(book, next.phone)} />}
            title={`${next.phone === book.ownPhone ? 'Your' : `${book.labelOf(next.phone)}'s`} data ${describeEnd(data, now)}`}
            subtitle={`${topUpLabel(data.renewal)} · ${formatNairaShort(data.renewal.amountKobo)}`}
            value={<Pill label="Renew" tone={isRunningOut(data, now) ? 'waiting' : 'brand'} />}
            onPress={() => buy(data.renewal)}
          />
        )}
        <ListRow icon="users" title="People and routines" onPress={() => goTo('People')} />
      </Panel>
      <HomeBuyAgain />
    </>
  );
}

export const HomePeople = (): ReactElement | null =>
  useTopUpScreens().length > 0 ? <PeoplePanel /> : null;
