import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useOnline } from '../../hooks/common/useOnline';
import { usePullToRefresh } from '../../hooks/common/usePullToRefresh';
import { GUTTER, SPACE } from '../../theme/metrics';
import { Button } from '../basics/Button';
import { ErrorState } from '../feedback/ErrorState';
import { LoadingState } from '../feedback/LoadingState';
import { Text } from '../basics/Text';

/** What lies beyond a list's last row. `unasked` is a page that nothing is fetching. */
export type More = 'none' | 'coming' | 'failed' | 'unasked';

interface ListEndProps {
  /** What the rows are, such as "alerts". */
  of: string;
  more: More;
  loadMore: () => void;
}

export interface PagedListProps<Row> extends ListEndProps, FlashListProps<Row> {
  refresh: () => Promise<unknown>;
}

/** As on a phone. A browser's default is twice this, and every row held is measured on each move. */
const DRAW_AHEAD_POINTS = 250;
/** Each report of a scroll may redraw the list, and the rows drawn ahead cover the time between. */
const RECYCLE_EVERY_MS = 60;
// At the very top, a new row should push the list down and be seen.
const KEEP_PLACE = { autoscrollToTopThreshold: 40 };

function ListEnd({ of, more, loadMore }: ListEndProps): ReactElement | null {
  const online = useOnline();
  if (more === 'none') return null;
  if (!online) {
    return (
      <Text colour="muted" align="center" style={styles.note}>
        Older {of} need a connection.
      </Text>
    );
  }
  if (more === 'coming') return <LoadingState label={`Loading older ${of}`} />;
  if (more === 'unasked')
    return <Button kind="quiet" label={`Show older ${of}`} onPress={loadMore} />;
  return <ErrorState message={`We could not load older ${of}.`} onRetry={loadMore} />;
}

/** A list of any length, newest first, that fetches older rows as its end comes near. */
export function PagedList<Row>({
  of,
  more,
  loadMore,
  refresh,
  ...list
}: PagedListProps<Row>): ReactElement {
  const pull = usePullToRefresh(refresh);
  return (
    <FlashList
      ListFooterComponent={<ListEnd of={of} more={more} loadMore={loadMore} />}
      drawDistance={DRAW_AHEAD_POINTS}
      scrollEventThrottle={RECYCLE_EVERY_MS}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={KEEP_PLACE}
      contentContainerStyle={styles.content}
      {...pull}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: SPACE.lg },
  note: { padding: SPACE.xl },
});
