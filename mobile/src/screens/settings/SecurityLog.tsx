import { formatDay, formatMoment } from '@money-transfer/core/common/wat-format';
import type { SecurityActivity, SecurityEvent } from '@money-transfer/core/people/api/security';
import { UNUSED_DEVICE_DAYS } from '@money-transfer/core/people/devices';
import type { ReactElement } from 'react';
import { Text } from '../../components/basics/Text';
import { QueryState } from '../../components/feedback/QueryState';
import { ListRow } from '../../components/layout/ListRow';
import { Page } from '../../components/layout/Page';
import { Panel } from '../../components/layout/Panel';
import { Section } from '../../components/layout/Section';
import { useSecurityActivity } from '../../hooks/settings/useSecurityActivity';
import { goTo } from '../../navigation/routes';
import { FreezeRow } from './FreezeRow';

function whenAndWhere({ createdAt, where, deviceName }: SecurityEvent): string {
  const places = {
    this_device: 'This phone',
    another_device: deviceName ? `Another phone: ${deviceName}` : 'Another phone',
    no_device: undefined,
  };
  return [formatMoment(createdAt), places[where]].filter(Boolean).join(' · ');
}

export function SecurityLog(): ReactElement {
  return (
    <Page title="Security activity">
      <QueryState query={useSecurityActivity()}>{(activity) => <Log {...activity} />}</QueryState>
    </Page>
  );
}

function Log({ device, events }: SecurityActivity): ReactElement {
  return (
    <>
      <Section title="This phone">
        <Panel ruled>
          <ListRow
            icon="smartphone"
            title={device.name ?? 'This phone'}
            subtitle={`First signed in on ${formatDay(device.firstSeenAt)}`}
          />
        </Panel>
        <Text variant="caption" colour="muted">
          Signing in on another phone signs this one out. So do {UNUSED_DEVICE_DAYS} days without
          use.
        </Text>
      </Section>
      <Section title="See something that was not you?">
        <Panel ruled>
          <ListRow icon="key" title="Change password" onPress={() => goTo('NewPassword')} />
          <FreezeRow />
        </Panel>
      </Section>
      <Section title="Recent sign-ins and changes">
        <Panel ruled>
          {events.length === 0 && <ListRow title="None yet" subtitle="They will be listed here." />}
          {events.map((event) => (
            <ListRow key={event.id} title={event.title} subtitle={whenAndWhere(event)} />
          ))}
        </Panel>
      </Section>
    </>
  );
}
