import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NoTransactions } from '../../components/money/NoTransactions';
import { Page } from '../../components/layout/Page';
import { QueryState } from '../../components/feedback/QueryState';
import { Section } from '../../components/layout/Section';
import { Stack } from '../../components/layout/Stack';
import { Text } from '../../components/basics/Text';
import { TransactionRows } from '../../components/money/TransactionRows';
import { Wordmark } from '../../components/basics/Wordmark';
import { useOverview } from '../../hooks/home/useOverview';
import { Slot } from '../../navigation/feature';
import { goToTab } from '../../navigation/routes';
import { GUTTER, SPACE } from '../../theme/metrics';
import { BalancePanel } from './BalancePanel';
import { Debt } from './Debt';
import { Tiles } from './Tiles';

const SEE_ALL = { label: 'See all', onPress: () => goToTab('History') };

export function Home(): ReactElement {
  const overview = useOverview();
  const header = (
    <Stack row gap="sm" style={styles.header}>
      <Wordmark markOnly />
      <Text role="heading" variant="title" numberOfLines={1} style={styles.greeting}>
        {overview.data ? `Hello, ${overview.data.user.firstName}` : 'Hello'}
      </Text>
      <View style={styles.actions}>
        <Slot name="HomeAction" props={{}} />
      </View>
    </Stack>
  );
  return (
    <Page header={header} onRefresh={overview.refetch}>
      <BalancePanel />
      <Debt />
      <Tiles />
      <Slot name="HomeSection" props={{}} />
      <QueryState query={overview}>
        {({ recent }) =>
          recent.length === 0 ? (
            <NoTransactions />
          ) : (
            <Section title="Recent transactions" action={SEE_ALL}>
              <TransactionRows transactions={recent} />
            </Section>
          )
        }
      </QueryState>
    </Page>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingLeft: GUTTER, paddingRight: SPACE.sm },
  greeting: { flex: 1 },
  actions: { flexDirection: 'row' },
});
