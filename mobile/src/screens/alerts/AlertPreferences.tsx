import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { ListRow } from '../../components/layout/ListRow';
import { failureNotice } from '../../components/feedback/notices';
import { Page } from '../../components/layout/Page';
import { Panel } from '../../components/layout/Panel';
import { Pill } from '../../components/basics/Pill';
import { QueryState } from '../../components/feedback/QueryState';
import { Section } from '../../components/layout/Section';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { useAlertSettings } from '../../hooks/alerts/useAlertSettings';
import { useOnline } from '../../hooks/common/useOnline';
import { goTo } from '../../navigation/routes';
import { openNotificationSettings } from '../../platform/notifications';
import { PermissionAdvice } from './Permission';
import { ThresholdRow } from './ThresholdRow';

export function AlertPreferences(): ReactElement {
  const online = useOnline();
  const { query, save } = useAlertSettings();
  const hiding = useMutation({
    mutationFn: (hideAmounts: boolean) => save({ hideAmounts }),
    onError: failureNotice('Not saved'),
  });

  return (
    <Page title="Notifications">
      <PermissionAdvice />
      <QueryState query={query}>
        {(settings) => (
          <Panel ruled>
            <ListRow
              icon="bell"
              title="Transaction alerts"
              subtitle="They protect your money, so they cannot be switched off."
              trailing={<Pill tone="positive" label="On" />}
            />
            <SwitchRow
              icon="eye-off"
              title="Hide amounts on the lock screen"
              subtitle="In notifications. An SMS still shows them."
              value={hiding.isPending ? hiding.variables : settings.hideAmounts}
              disabled={!online}
              onChange={(value) => hiding.isPending || hiding.mutate(value)}
            />
            <ThresholdRow
              icon="message-square"
              title="Always send an SMS too"
              explanation="For this amount or more, you get an SMS even when the notification arrives."
              describe={(amount) => `For ${amount} or more`}
              amountKobo={settings.smsFromKobo}
              onSave={(smsFromKobo) => save({ smsFromKobo })}
            />
            <ThresholdRow
              icon="trending-down"
              title="Low-balance warning"
              explanation="We tell you once each time your balance falls below this amount."
              describe={(amount) => `Below ${amount}`}
              amountKobo={settings.lowBalanceKobo}
              onSave={(lowBalanceKobo) => save({ lowBalanceKobo })}
            />
            {Platform.OS === 'android' && (
              <ListRow
                icon="volume-2"
                title="Sounds"
                subtitle="Choose one each for money in, money out and security."
                onPress={openNotificationSettings}
              />
            )}
          </Panel>
        )}
      </QueryState>
      <Section title="Make sure">
        <Panel ruled>
          <ListRow
            icon="activity"
            title="Alert check-up"
            subtitle="Send a test, and fix late alerts."
            onPress={() => goTo('AlertCheckUp')}
          />
          <ListRow
            icon="shield"
            title="Check an alert"
            subtitle="Tell a real payment from a fake."
            onPress={() => goTo('AlertCheck')}
          />
        </Panel>
      </Section>
    </Page>
  );
}
