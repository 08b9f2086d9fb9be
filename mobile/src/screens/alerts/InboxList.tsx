import type { Alert } from '@money-transfer/core/alerts/api/alerts';
import { formatNairaShort } from '@money-transfer/core/money/naira';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CachedNote } from '../../components/feedback/CachedNote';
import { EmptyState } from '../../components/feedback/EmptyState';
import { DayList } from '../../components/layout/DayList';
import type { Day } from '../../components/layout/days';
import { QueryState } from '../../components/feedback/QueryState';
import { Text } from '../../components/basics/Text';
import { useInboxRows } from '../../hooks/alerts/useInboxRows';
import { useSavedNumbers } from '../../hooks/topups/useSavedNumbers';
import type { InboxView } from '../../services/alerts/inbox';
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

function Empty({ filter, search }: InboxView): ReactElement {
  if (search)
    return (
      <EmptyState
        drawing="lens"
        title="No alert matches"
        message="Try part of a name, or the exact amount."
      />
    );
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

export function InboxList(view: InboxView): ReactElement {
  const { query, rows, more, loadMore } = useInboxRows(view);
  const book = useSavedNumbers();
  const undone = undoneIn(query.data ?? []);
  // Only a whole day is summed. Positions count from 1, so the very first alert ends the last day.
  const sumsOf = ({ items, isOldest }: Day<Alert>): ReactElement | false =>
    (!isOldest || items.at(-1)?.position === 1) && <DaySums alerts={items} undone={undone} />;

  return (
    <>
      <CachedNote query={query} style={styles.note} />
      <QueryState query={query}>
        {() => (
          <DayList
            testID="inbox-list"
            items={rows}
            rowOf={(alert) => <AlertRow alert={alert} book={book} />}
            summaryOf={view.filter || view.search ? undefined : sumsOf}
            ListEmptyComponent={more === 'none' ? <Empty {...view} /> : null}
            keyboardShouldPersistTaps="handled"
            of="alerts"
            more={more}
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
