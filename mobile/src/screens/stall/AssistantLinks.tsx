import { formatDay } from '@money-transfer/core/common/wat-format';
import type { AssistantLink } from '@money-transfer/core/stall/api';
import { MAX_ASSISTANT_LINKS } from '@money-transfer/core/stall/rules';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/basics/Button';
import { CopyButton } from '../../components/basics/CopyButton';
import { Mark } from '../../components/basics/Mark';
import { Text } from '../../components/basics/Text';
import { ConfirmDialog } from '../../components/feedback/ConfirmDialog';
import { failureNotice, notify } from '../../components/feedback/notices';
import { QueryState } from '../../components/feedback/QueryState';
import { whenOf } from '../../components/layout/days';
import { ListRow } from '../../components/layout/ListRow';
import { Page } from '../../components/layout/Page';
import { Panel } from '../../components/layout/Panel';
import { Section } from '../../components/layout/Section';
import { Stack } from '../../components/layout/Stack';
import { useToday } from '../../hooks/common/useToday';
import { useAssistantLinks } from '../../hooks/stall/useStall';
import { shareText } from '../../platform/shareText';
import { revokeLink, type FreshLink } from '../../services/stall/stall';
import { NewAssistantLink } from './NewAssistantLink';

function ReadyToSend({ link: { name, address } }: { link: FreshLink }): ReactElement {
  async function share(): Promise<void> {
    if ((await shareText(address)) === 'copied') notify.success('Link copied');
  }
  return (
    <Panel>
      <Text variant="title">{`Send this to ${name}`}</Text>
      <Stack row gap="sm">
        <Text colour="brand" style={{ flex: 1, minWidth: 0 }}>
          {address}
        </Text>
        <CopyButton label="Link" text={address} />
      </Stack>
      <Text colour="muted">Anyone who has it can open it. It is shown only this once.</Text>
      <Button icon="share-2" label="Share link" onPress={share} />
    </Panel>
  );
}

function LinkRow({
  link,
  onRevoked,
}: {
  link: AssistantLink;
  onRevoked: () => void;
}): ReactElement {
  const { id, name, expiresAt, lastOpenedAt } = link;
  const today = useToday();
  const [isAsking, setIsAsking] = useState(false);
  const revoke = useMutation({
    mutationFn: () => revokeLink(id),
    onSuccess: onRevoked,
    onError: failureNotice('The link was not revoked'),
  });
  const opened = lastOpenedAt ? `Last opened: ${whenOf(lastOpenedAt, today)}` : 'Not opened yet';
  return (
    <>
      <ListRow
        leading={<Mark name={name} />}
        title={name}
        subtitle={`Until the end of ${formatDay(Date.parse(expiresAt) - 1)}. ${opened}.`}
        action={
          <Button
            kind="quiet"
            compact
            label="Revoke"
            aria-label={`Revoke ${name}’s link`}
            onPress={() => setIsAsking(true)}
          />
        }
      />
      <ConfirmDialog
        visible={isAsking}
        title={`Revoke ${name}’s link?`}
        message="It stops working at once, even where it is open."
        confirmLabel="Revoke"
        destructive
        busy={revoke.isPending}
        onConfirm={() => revoke.mutate()}
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
}

export function AssistantLinks(): ReactElement {
  const query = useAssistantLinks();
  const [fresh, setFresh] = useState<FreshLink>();
  const isFull = (query.data?.items.length ?? 0) >= MAX_ASSISTANT_LINKS;
  return (
    <Page title="Assistant’s link" onRefresh={query.refetch}>
      {fresh ? (
        <ReadyToSend link={fresh} />
      ) : (
        <>
          <Text colour="muted">
            A private web page for whoever minds the stall. They see today’s money in as it lands,
            and mark it handed over. They never see your balance or money out.
          </Text>
          {isFull ? (
            <Text>{`You have ${MAX_ASSISTANT_LINKS} links. Revoke one to make another.`}</Text>
          ) : (
            <NewAssistantLink onMade={setFresh} />
          )}
        </>
      )}
      <QueryState query={query}>
        {({ items }) =>
          items.length > 0 && (
            <Section title="Links that work now">
              <Panel ruled>
                {items.map((link) => (
                  <LinkRow
                    key={link.id}
                    link={link}
                    onRevoked={() =>
                      setFresh((shown) => (shown?.id === link.id ? undefined : shown))
                    }
                  />
                ))}
              </Panel>
              <Text variant="caption" colour="muted">
                They all end if you sign out, change phones, or freeze or close the wallet.
              </Text>
            </Section>
          )
        }
      </QueryState>
    </Page>
  );
}
