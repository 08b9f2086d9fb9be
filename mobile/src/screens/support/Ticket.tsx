import type { TicketThread } from '@money-transfer/core/support/api';
import { refundNote, type TicketStatus } from '@money-transfer/core/support/rules';
import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { CachedNote } from '../../components/feedback/CachedNote';
import { Callout } from '../../components/feedback/Callout';
import { Page } from '../../components/layout/Page';
import { QueryState } from '../../components/feedback/QueryState';
import { Stack } from '../../components/layout/Stack';
import { Text } from '../../components/basics/Text';
import { TransactionRows } from '../../components/money/TransactionRows';
import { useThread } from '../../hooks/support/useTickets';
import type { ScreenProps } from '../../navigation/routes';
import { GUTTER, SPACE } from '../../theme/metrics';
import { Bubble } from './Bubble';
import { Composer } from './Composer';
import { TicketPill } from './TicketPill';

const WHAT_NEXT: Record<TicketStatus, string> = {
  open: 'We have your message. You get an alert when we reply.',
  answered: 'Still need help? Write back below.',
  closed: 'This ticket is resolved. Writing again reopens it.',
};

function Thread({ subject, status, transaction, messages }: TicketThread): ReactElement {
  const refund = refundNote(transaction);
  return (
    <>
      <Stack row gap="md" style={styles.head}>
        <Text role="heading" aria-level={2} variant="title" style={styles.subject}>
          {subject}
        </Text>
        <TicketPill status={status} />
      </Stack>
      {transaction && <TransactionRows transactions={[transaction]} />}
      {messages.map((message) => (
        <Bubble key={message.id} {...message} />
      ))}
      {refund && <Callout tone="positive" title="Refunded" message={refund} />}
      <Text variant="caption" colour="muted" align="center" aria-live="polite">
        {WHAT_NEXT[status]}
      </Text>
    </>
  );
}

export function Ticket({ route }: ScreenProps<'Ticket'>): ReactElement {
  const { ticketId } = route.params;
  const query = useThread(ticketId);
  const scroller = useRef<ScrollView>(null);
  const showLatest = (): void => scroller.current?.scrollToEnd({ animated: false });

  return (
    <Page
      title="Ticket"
      scroll={false}
      footer={query.data && <Composer key={ticketId} ticketId={ticketId} />}
    >
      <ScrollView
        ref={scroller}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        onContentSizeChange={showLatest}
        onLayout={showLatest}
      >
        <QueryState query={query}>{(thread) => <Thread {...thread} />}</QueryState>
        <CachedNote query={query} align="center" />
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.lg, padding: GUTTER },
  head: { flexWrap: 'wrap' },
  subject: { flex: 1, minWidth: 200 },
});
