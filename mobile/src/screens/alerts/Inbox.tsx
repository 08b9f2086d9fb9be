import type { InboxFilter } from '@money-transfer/core/alerts/api/alerts';
import { useMutation } from '@tanstack/react-query';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/basics/Button';
import { FilterChips } from '../../components/forms/FilterChips';
import { SearchField } from '../../components/forms/SearchField';
import { IconButton } from '../../components/basics/IconButton';
import { failureNotice } from '../../components/feedback/notices';
import { Page } from '../../components/layout/Page';
import { Stack } from '../../components/layout/Stack';
import { Text } from '../../components/basics/Text';
import { useInbox, useInboxTrimming } from '../../hooks/alerts/useInbox';
import { useOnline } from '../../hooks/common/useOnline';
import { goTo } from '../../navigation/routes';
import { markAllRead } from '../../services/alerts/inbox';
import { useAlertsStore } from '../../stores/alerts';
import { GUTTER, SPACE } from '../../theme/metrics';
import { InboxList } from './InboxList';

const FILTERS: { value: InboxFilter | 'all'; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'unread', label: 'Unread' },
  { value: 'money_in', label: 'Money in' },
  { value: 'money_out', label: 'Money out' },
  { value: 'card', label: 'Cards' },
  { value: 'security', label: 'Security' },
];

function UnreadLine(): ReactElement | null {
  const online = useOnline();
  const unreadCount = useAlertsStore((alerts) => alerts.unreadCount);
  const newest = useInbox().data?.[0];
  const { mutate, isPending } = useMutation({
    mutationFn: markAllRead,
    onError: failureNotice('Not marked as read'),
  });
  if (unreadCount === 0 || !newest) return null;
  return (
    <Stack row gap="sm" style={styles.unread}>
      <Text variant="label" maxFontSizeMultiplier={1.5} style={styles.fill}>
        {unreadCount} unread
      </Text>
      <Button
        kind="quiet"
        compact
        icon="check"
        label="Mark all read"
        busy={isPending}
        disabled={!online}
        onPress={() => mutate(newest.position)}
      />
    </Stack>
  );
}

export function Inbox(): ReactElement {
  const [filter, setFilter] = useState<InboxFilter | 'all'>('all');
  /** Undefined while the search is closed. */
  const [search, setSearch] = useState<string>();
  // The chips and the search box answer first, and the list follows.
  const listed = useDeferredValue(search === undefined && filter !== 'all' ? filter : undefined);
  const sought = useDeferredValue(search?.trim() || undefined);
  useInboxTrimming();
  return (
    <Page
      title="Alerts"
      scroll={false}
      action={
        <IconButton
          icon="sliders"
          label="Alert settings"
          onPress={() => goTo('AlertPreferences')}
        />
      }
      footer={
        <Button
          kind="secondary"
          compact
          icon="shield"
          label="Check an alert"
          onPress={() => goTo('AlertCheck')}
        />
      }
    >
      {search === undefined ? (
        <>
          <Stack row gap="xs" style={styles.tools}>
            <IconButton icon="search" label="Search alerts" onPress={() => setSearch('')} />
            <ScrollView
              horizontal
              showsHorizontalScrollIndicator={false}
              contentContainerStyle={styles.filters}
            >
              <FilterChips label="Show" choices={FILTERS} value={filter} onChange={setFilter} />
            </ScrollView>
          </Stack>
          <UnreadLine />
        </>
      ) : (
        <Stack row gap="xs" style={styles.search}>
          <View style={styles.fill}>
            <SearchField
              label="Search alerts"
              placeholder="Name or amount"
              autoFocus
              value={search}
              onChange={setSearch}
            />
          </View>
          <Button kind="quiet" compact label="Cancel" onPress={() => setSearch(undefined)} />
        </Stack>
      )}
      <InboxList key={listed} filter={listed} search={sought} />
    </Page>
  );
}

const styles = StyleSheet.create({
  tools: { paddingLeft: SPACE.sm, paddingTop: SPACE.md, paddingBottom: SPACE.sm },
  filters: { paddingRight: GUTTER },
  search: { paddingLeft: GUTTER, paddingRight: SPACE.xs, paddingTop: SPACE.sm },
  unread: { paddingLeft: GUTTER, paddingRight: SPACE.xs },
  fill: { flex: 1 },
});
