import type { Alert, InboxFilter } from '@money-transfer/core/alerts/api/alerts';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CachedNote } from '../../components/feedback/CachedNote';
import { EmptyState } from '../../components/feedback/EmptyState';
import { PagedList, type More } from '../../components/layout/PagedList';
import { QueryState } from '../../components/feedback/QueryState';
import { Text } from '../../components/basics/Text';
import { useInbox } from '../../hooks/alerts/useInbox';
import { useOnline } from '../../hooks/common/useOnline';
import { GUTTER, SPACE } from '../../theme/metrics';
import { AlertPanel } from './AlertPanel';
import { groupByDay, type InboxRow } from './inbox-rows';

const keyOf = (row: InboxRow): string => (typeof row === 'string' ? row : row.id);
const typeOf = (row: InboxRow): string => typeof row;

const rowOf = ({ item }: { item: InboxRow }): ReactElement =>
  typeof item === 'string' ? (
    <Text role="heading" aria-level={2} variant="label" colour="muted" style={styles.day}>
      {item}
    </Text>
  ) : (
    <AlertPanel alert={item} />
  );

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

  function loadMore(): void {
    if (online && query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  return (
    <>
      <CachedNote query={query} style={styles.note} />
      <QueryState query={query}>
        {(alerts) => (
          <PagedList
            testID="inbox-list"
            data={groupByDay(filter ? alerts.filter(fits(filter)) : alerts, new Date())}
            keyExtractor={keyOf}
            getItemType={typeOf}
            renderItem={rowOf}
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
  day: { paddingTop: SPACE.xs, paddingBottom: SPACE.md },
});
