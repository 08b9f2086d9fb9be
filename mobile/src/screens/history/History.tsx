import type { Transaction } from '@money-transfer/core/money/api/transactions';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { CachedNote } from '../../components/feedback/CachedNote';
import { EmptyState } from '../../components/feedback/EmptyState';
import { PagedList } from '../../components/layout/PagedList';
import { NoTransactions } from '../../components/money/NoTransactions';
import { Page } from '../../components/layout/Page';
import { QueryState } from '../../components/feedback/QueryState';
import { TransactionRow } from '../../components/money/TransactionRow';
import { useTransactionList } from '../../hooks/history/useTransactionList';
import type { HistoryFilters } from '../../services/history/transactions';
import { GUTTER, SPACE } from '../../theme/metrics';
import { themedStyles } from '../../theme/useTheme';
import { Filters } from './Filters';

const keyOf = ({ id }: Transaction): string => id;
const rowOf = ({ item }: { item: Transaction }): ReactElement => (
  <TransactionRow transaction={item} />
);

function Rule(): ReactElement {
  return <View style={useStyles().rule} />;
}

export function History(): ReactElement {
  const styles = useStyles();
  const [filters, setFilters] = useState<HistoryFilters>({});
  const { newest, rows, more, loadMore, refresh } = useTransactionList(filters);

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
          <PagedList
            key={JSON.stringify(filters)}
            testID="history-list"
            data={rows}
            keyExtractor={keyOf}
            renderItem={rowOf}
            ItemSeparatorComponent={Rule}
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

const useStyles = themedStyles(({ colours }) => ({
  note: { paddingHorizontal: GUTTER, paddingBottom: SPACE.sm },
  rule: { height: 1, backgroundColor: colours.rule },
}));
