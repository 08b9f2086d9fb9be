import type { Alert, InboxFilter } from '@money-transfer/core/api/alerts';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { CachedNote } from '../../components/CachedNote';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { QueryState } from '../../components/QueryState';
import { Text } from '../../components/Text';
import { useInbox } from '../../hooks/useInbox';
import { useOnline } from '../../hooks/useOnline';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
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

// At the very top, a new alert should push the list down and be seen.
const KEEP_PLACE = { autoscrollToTopThreshold: 40 };

const fits = (filter: InboxFilter) => (alert: Alert) =>
  filter === 'unread' ? !alert.read : alert.category === filter;

function Empty({ filter }: { filter: InboxFilter | undefined }): ReactElement {
  if (filter === 'unread')
    return <EmptyState icon="check" tone="positive" title="You have read everything" />;
  if (filter) return <EmptyState icon="filter" title="No alerts of this kind" />;
  return (
    <EmptyState
      icon="bell"
      title="No alerts yet"
      message="Every payment in or out of your wallet will show here the moment it happens."
    />
  );
}

export function InboxList({ filter }: { filter: InboxFilter | undefined }): ReactElement {
  const online = useOnline();
  const everything = useInbox();
  const filtered = useInbox(filter);
  // Offline, a filter works on the stored copy.
  const query = !online && !filtered.data ? everything : filtered;
  const pull = usePullToRefresh(query.refetch);

  function loadMore(): void {
    if (online && query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  function listEnd(): ReactElement | null {
    if (!query.hasNextPage) return null;
    if (!online) {
      return (
        <Text colour="muted" align="center" style={styles.day}>
          Older alerts need a connection.
        </Text>
      );
    }
    if (query.isFetchingNextPage) return <LoadingState label="Loading older alerts" />;
    // The end may have been reached offline, or a refresh may have cut the fetch short.
    if (!query.isFetchNextPageError)
      return <Button kind="quiet" label="Show older alerts" onPress={loadMore} />;
    return <ErrorState message="We could not load older alerts." onRetry={loadMore} />;
  }

  return (
    <>
      <CachedNote query={query} style={styles.note} />
      <QueryState query={query}>
        {(alerts) => (
          <FlashList
            testID="inbox-list"
            data={groupByDay(filter ? alerts.filter(fits(filter)) : alerts, new Date())}
            keyExtractor={keyOf}
            getItemType={typeOf}
            renderItem={rowOf}
            ListEmptyComponent={<Empty filter={filter} />}
            ListFooterComponent={listEnd()}
            onEndReached={loadMore}
            onEndReachedThreshold={1}
            maintainVisibleContentPosition={KEEP_PLACE}
            contentContainerStyle={styles.content}
            {...pull}
          />
        )}
      </QueryState>
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: GUTTER },
  content: { paddingHorizontal: GUTTER, paddingBottom: SPACE.lg },
  day: { paddingTop: SPACE.xs, paddingBottom: SPACE.md },
});
