import { formatMoment } from '@money-transfer/core/common/wat-format';
import type { ReactElement } from 'react';
import { Button } from '../../components/basics/Button';
import { CachedNote } from '../../components/feedback/CachedNote';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ListRow } from '../../components/layout/ListRow';
import { OlderButton } from '../../components/layout/OlderButton';
import { Page } from '../../components/layout/Page';
import { Panel } from '../../components/layout/Panel';
import { QueryState } from '../../components/feedback/QueryState';
import { Stack } from '../../components/layout/Stack';
import { useTickets } from '../../hooks/support/useTickets';
import { goTo } from '../../navigation/routes';
import { TicketPill } from './TicketPill';

export function Support(): ReactElement {
  const query = useTickets();
  const tickets = query.data?.pages.flatMap(({ items }) => items) ?? [];

  return (
    <Page
      title="Support"
      onRefresh={query.refetch}
      footer={<Button label="New ticket" icon="edit-3" onPress={() => goTo('NewTicket')} />}
    >
      <QueryState query={query}>
        {() =>
          tickets.length === 0 ? (
            <EmptyState
              drawing="talk"
              title="How can we help?"
              message="Open a ticket and tell us what happened. You get an alert when we reply."
            />
          ) : (
            <Stack gap="md">
              <CachedNote query={query} />
              <Panel ruled>
                {tickets.map(({ id, subject, status, updatedAt }) => (
                  <ListRow
                    key={id}
                    title={subject}
                    subtitle={formatMoment(updatedAt)}
                    value={<TicketPill status={status} />}
                    onPress={() => goTo('Ticket', { ticketId: id })}
                  />
                ))}
              </Panel>
              <OlderButton label="Show older tickets" query={query} />
            </Stack>
          )
        }
      </QueryState>
    </Page>
  );
}
