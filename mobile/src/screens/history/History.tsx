import type { Transaction } from '@money-transfer/core/api/transactions';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { CachedNote } from '../../components/CachedNote';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { NoTransactions } from '../../components/NoTransactions';
import { Page } from '../../components/Page';
import { QueryState } from '../../components/QueryState';
import { Text } from '../../components/Text';
import { TransactionRow } from '../../components/TransactionRow';
import { useOnline } from '../../hooks/useOnline';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useTransactionList, type TransactionList } from '../../hooks/useTransactionList';
import type { HistoryFilters } from '../../services/transactions';
import { GUTTER, SPACE } from '../../theme/metrics';
import { themedStyles } from '../../theme/useTheme';
import { Filters } from './Filters';

const keyOf = ({ id }: Transaction): string => id;
const rowOf = ({ item }: { item: Transaction }): ReactElement => (
  <TransactionRow transaction={item} />
);

// At the very top, a new row should push the list down and be seen.
const KEEP_PLACE = { autoscrollToTopThreshold: 40 };

function Rule(): ReactElement {
  return <View style={useStyles().rule} />;
}

function ListEnd({
  more,
  loadMore,
}: Pick<TransactionList, 'more' | 'loadMore'>): ReactElement | null {
  const styles = useStyles();
  const online = useOnline();
  if (more === 'none') return null;
  if (!online) {
    return (
      <Text colour="muted" align="center" style={styles.end}>
        Older transactions need a connection.
      </Text>
    );
  }
  return more === 'failed' ? (
    <ErrorState message="We could not load older transactions." onRetry={loadMore} />
  ) : (
    <LoadingState label="Loading older transactions" />
  );
}

export function History(): ReactElement {
  const styles = useStyles();
  const [filters, setFilters] = useState<HistoryFilters>({});
  const { newest, rows, more, loadMore, refresh } = useTransactionList(filters);
  const pull = usePullToRefresh(refresh);

  const empty = Object.values(filters).some(Boolean) ? (
    <EmptyState
      icon="filter"
      title="Nothing matches these filters"
      action={{ label: 'Clear filters', onPress: () => setFilters({}) }}
    />
  ) : (
    <NoTransactions />
  );

  return (
    <Page title="History" scroll={false}>
      <Filters filters={filters} onChange={setFilters} />
      <CachedNote query={newest} style={styles.note} />
      <QueryState query={newest}>
        {() => (
          <FlashList
            key={JSON.stringify(filters)}
            testID="history-list"
            data={rows}
            keyExtractor={keyOf}
            renderItem={rowOf}
            ItemSeparatorComponent={Rule}
            ListEmptyComponent={empty}
            ListFooterComponent={<ListEnd more={more} loadMore={loadMore} />}
            onEndReached={loadMore}
            onEndReachedThreshold={1}
            maintainVisibleContentPosition={KEEP_PLACE}
            contentContainerStyle={styles.content}
            {...pull}
          />
        )}
      </QueryState>
    </Page>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  note: { paddingHorizontal: GUTTER, paddingBottom: SPACE.sm },
  content: { paddingHorizontal: GUTTER, paddingBottom: SPACE.lg },
  rule: { height: 1, backgroundColor: colours.rule },
  end: { padding: SPACE.xl },
}));
