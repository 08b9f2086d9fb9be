import type { Alert, InboxFilter } from '@money-transfer/core/alerts/api/alerts';
import { formatNairaShort } from '@money-transfer/core/money/naira';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CachedNote } from '../../components/feedback/CachedNote';
import { EmptyState } from '../../components/feedback/EmptyState';
import { DayList } from '../../components/layout/DayList';
import type { Day } from '../../components/layout/days';
import type { More } from '../../components/layout/PagedList';
import { QueryState } from '../../components/feedback/QueryState';
import { Text } from '../../components/basics/Text';
import { useInbox } from '../../hooks/alerts/useInbox';
import { useOnline } from '../../hooks/common/useOnline';
import { useSavedNumbers } from '../../hooks/topups/useSavedNumbers';
import { GUTTER, SPACE } from '../../theme/metrics';
import { movedKobo, undoneIn } from './alert-money';
import { AlertRow } from './AlertRow';

function DaySums({
  alerts,
  undone,
}: {
  alerts: Alert[];
  undone: Set<string | null>;
}): ReactElement {
  const inKobo = movedKobo(alerts, 'money_in', undone);
  const outKobo = movedKobo(alerts, 'money_out', undone);
  return (
    <View style={styles.sums}>
      {inKobo > 0 && (
        <Text variant="caption" weight={600} colour="positive">
          {formatNairaShort(inKobo)} in
        </Text>
      )}
      {outKobo > 0 && (
        <Text variant="caption" weight={600} colour="muted">
          {formatNairaShort(outKobo)} out
        </Text>
      )}
    </View>
  );
}

const fits = (filter: InboxFilter) => (alert: Alert) =>
  filter === 'unread' ? !alert.read : alert.category === filter;

function Empty({ filter }: { filter: InboxFilter | undefined }): ReactElement {
  if (filter === 'unread') return <EmptyState drawing="drum" title="You have read everything" />;
  if (filter) return <EmptyState drawing="lens" title="No alerts of this kind" />;
  return (
    <EmptyState
      drawing="drum"
      title="No alerts yet"
      message="Every payment in or out of your wallet will show here the moment it happens."
    />
  );
}

function moreOf(query: UseInfiniteQueryResult): More {
  if (!query.hasNextPage) return 'none';
  if (query.isFetchingNextPage) return 'coming';
  // The end may have been reached offline, or a refresh may have cut the fetch short.
  return query.isFetchNextPageError ? 'failed' : 'unasked';
}

export function InboxList({ filter }: { filter: InboxFilter | undefined }): ReactElement {
  const online = useOnline();
  const everything = useInbox();
  const filtered = useInbox(filter);
  // Offline, a filter works on the stored copy.
  const query = !online && !filtered.data ? everything : filtered;

  const book = useSavedNumbers();
  const undone = undoneIn(query.data ?? []);
  // Only a whole day is summed. Positions count from 1, so the very first alert ends the last day.
  const sumsOf = ({ items, isOldest }: Day<Alert>): ReactElement | false =>
    (!isOldest || items.at(-1)?.position === 1) && <DaySums alerts={items} undone={undone} />;

  function loadMore(): void {
    if (online && query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  return (
    <>
      <CachedNote query={query} style={styles.note} />
      <QueryState query={query}>
        {(alerts) => (
          <DayList
            testID="inbox-list"
            items={filter ? alerts.filter(fits(filter)) : alerts}
            rowOf={(alert) => <AlertRow alert={alert} book={book} />}
            summaryOf={filter ? undefined : sumsOf}
            ListEmptyComponent={<Empty filter={filter} />}
            of="alerts"
            more={moreOf(query)}
            loadMore={loadMore}
            refresh={query.refetch}
          />
        )}
      </QueryState>
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: GUTTER },
  sums: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md },
});
