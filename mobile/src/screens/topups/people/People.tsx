import { topUpLabel } from '@money-transfer/core/top-ups/rules';
import {
  describeEnd,
  isRunningOut,
  type Person,
} from '@money-transfer/core/top-ups/people/running-out';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/basics/Button';
import { IconButton } from '../../../components/basics/IconButton';
import { Mark } from '../../../components/basics/Mark';
import { CachedNote } from '../../../components/feedback/CachedNote';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryState } from '../../../components/feedback/QueryState';
import { SearchField } from '../../../components/forms/SearchField';
import { ListRow } from '../../../components/layout/ListRow';
import { Page } from '../../../components/layout/Page';
import { Panel } from '../../../components/layout/Panel';
import { Section } from '../../../components/layout/Section';
import { Stack } from '../../../components/layout/Stack';
import { useIsOnSale } from '../../../hooks/home/useBusinessTerms';
import { usePeople } from '../../../hooks/topups/usePeople';
import { matcherOf } from '../../../hooks/topups/usePeopleRows';
import { useSavedNumbers } from '../../../hooks/topups/useSavedNumbers';
import { goTo } from '../../../navigation/routes';
import { GUTTER, SPACE } from '../../../theme/metrics';
import { RoutineList } from '../routines/RoutineList';
import { useBuyTopUp } from '../useBuyTopUp';
import { personMark } from './PeopleSheet';
import { PersonSheet } from './PersonSheet';

const NO_ANCHORING = { disabled: true };
const SEARCHED_FROM = 12;

function PersonRow({ person, now }: { person: Person; now: Date }): ReactElement {
  const book = useSavedNumbers();
  const buy = useBuyTopUp();
  const sellsData = useIsOnSale('data');
  const [{ phone, data, usual }] = person.numbers;
  const label = book.labelOf(phone);
  const habit = usual[0] ? `Usually ${topUpLabel(usual[0])}` : 'Nothing bought yet';
  return (
    <Panel ruled style={styles.person}>
      <ListRow
        leading={<Mark {...personMark(book, phone)} />}
        title={label}
        subtitle={data ? `Data ${describeEnd(data, now)}` : habit}
        onPress={() => goTo('Person', { phone })}
        action={
          <Stack row gap="xs" style={styles.actions}>
            {data && isRunningOut(data, now) && (
              <IconButton
                icon="repeat"
                colour="waiting"
                label={`Renew for ${label}`}
                onPress={() => buy(data.renewal)}
              />
            )}
            {sellsData && (
              <IconButton
                icon="wifi"
                colour="brand"
                label={`Buy data for ${label}`}
                onPress={() => goTo('Data', { phone })}
              />
            )}
          </Stack>
        }
      />
    </Panel>
  );
}

/** Everyone whom the user keeps connected, in the order of who runs out first. */
export function People(): ReactElement {
  const { query, people, now } = usePeople();
  const [search, setSearch] = useState('');
  const [adding, setAdding] = useState(false);
  const matches = matcherOf(search);
  const shown = search
    ? people.filter(({ name, numbers }) => numbers.some(({ phone }) => matches(phone, name)))
    : people;

  const header = (
    <Stack gap="xl" style={styles.header}>
      <RoutineList />
      <Section title="Who runs out first">
        {people.length >= SEARCHED_FROM && (
          <SearchField label="Search people" value={search} onChange={setSearch} />
        )}
      </Section>
    </Stack>
  );
  const nobody = search ? (
    <EmptyState drawing="lens" title="Nobody matches" message="Try fewer letters or digits." />
  ) : (
    <EmptyState
      drawing="people"
      title="Add your family"
      message="People you save or top up appear here, with when their data should end."
    />
  );
  return (
    <Page
      title="People"
      scroll={false}
      footer={
        <Button
          kind="secondary"
          compact
          icon="user-plus"
          label="Add a person"
          onPress={() => setAdding(true)}
        />
      }
    >
      <QueryState query={query}>
        {() => (
          <FlashList
            data={shown}
            keyExtractor={({ numbers }) => numbers[0].phone}
            renderItem={({ item }) => <PersonRow person={item} now={now} />}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={NO_ANCHORING}
            contentContainerStyle={styles.list}
            ListHeaderComponent={header}
            ListEmptyComponent={nobody}
            ListFooterComponent={<CachedNote query={query} align="center" />}
          />
        )}
      </QueryState>
      {adding && <PersonSheet person={{}} onClose={() => setAdding(false)} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: GUTTER, paddingBottom: SPACE.lg },
  header: { paddingTop: SPACE.lg, paddingBottom: SPACE.md },
  person: { marginBottom: SPACE.sm },
  actions: { marginRight: -SPACE.sm },
});
