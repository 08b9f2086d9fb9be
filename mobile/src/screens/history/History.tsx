import type { Transaction } from '@money-transfer/core/money/api/transactions';
import { formatClock } from '@money-transfer/core/common/wat-format';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/basics/IconButton';
import { CachedNote } from '../../components/feedback/CachedNote';
import { EmptyState } from '../../components/feedback/EmptyState';
import { DayList } from '../../components/layout/DayList';
import { NoTransactions } from '../../components/money/NoTransactions';
import { Page } from '../../components/layout/Page';
import { QueryState } from '../../components/feedback/QueryState';
import { TransactionRow } from '../../components/money/TransactionRow';
import { useTransactionList } from '../../hooks/history/useTransactionList';
import { useSavedNumbers } from '../../hooks/topups/useSavedNumbers';
import { goTo } from '../../navigation/routes';
import type { HistoryFilters } from '../../services/history/transactions';
import { GUTTER, SPACE } from '../../theme/metrics';
import { Filters } from './Filters';

export function History(): ReactElement {
  const book = useSavedNumbers();
  const [filters, setFilters] = useState<HistoryFilters>({});
  // A filter shows that it is chosen first, and the list follows.
  const listed = useDeferredValue(filters);
  const { newest, rows, more, loadMore, refresh } = useTransactionList(listed);

  const rowOf = (transaction: Transaction): ReactElement => (
    <TransactionRow
      transaction={transaction}
      book={book}
      when={formatClock(transaction.createdAt)}
    />
  );

  const empty = Object.values(listed).some(Boolean) ? (
    <EmptyState
      drawing="lens"
      title="Nothing matches these filters"
      action={{ label: 'Clear filters', onPress: () => setFilters({}) }}
    />
  ) : (
    <NoTransactions />
  );

  return (
    <Page
      title="History"
      scroll={false}
      action={<IconButton icon="download" label="Statement" onPress={() => goTo('Statement')} />}
    >
      <Filters filters={filters} onChange={setFilters} />
      <CachedNote query={newest} style={styles.note} />
      <QueryState query={newest}>
        {() => (
          <DayList
            key={JSON.stringify(listed)}
            testID="history-list"
            items={rows}
            rowOf={rowOf}
            ListEmptyComponent={empty}
            of="transactions"
            more={more}
            loadMore={loadMore}
            refresh={refresh}
          />
        )}
      </QueryState>
    </Page>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: GUTTER, paddingBottom: SPACE.sm },
});
