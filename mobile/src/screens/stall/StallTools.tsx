import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { ConfirmDialog } from '../../components/feedback/ConfirmDialog';
import { notify } from '../../components/feedback/notices';
import { ListRow } from '../../components/layout/ListRow';
import { Panel } from '../../components/layout/Panel';
import { Section } from '../../components/layout/Section';
import { usePayeeAccount } from '../../hooks/stall/useStall';
import { goTo } from '../../navigation/routes';
import { startShopMode } from '../../services/stall/shopMode';

function ShopModeRow(): ReactElement {
  const account = usePayeeAccount();
  const [isAsking, setIsAsking] = useState(false);
  const start = useMutation({
    mutationFn: startShopMode,
    onError: ({ message }) => notify.error('Shop mode did not start', message),
  });
  return (
    <>
      <ListRow
        icon="volume-2"
        title="Shop mode"
        subtitle={
          account
            ? 'Leave this phone on the counter, to speak each payment'
            : 'Ready once the bank has issued your account number'
        }
        onPress={account && (() => setIsAsking(true))}
      />
      <ConfirmDialog
        visible={isAsking}
        title="Start shop mode?"
        message="The screen stays on and shows your account number, but no balance. Turn the volume up. Leaving takes your sign-in PIN."
        confirmLabel="Start shop mode"
        busy={start.isPending}
        onConfirm={() => account && start.mutate(account)}
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
}

/** The ways into shop mode, the day, the assistant's link and the sign. */
export function StallTools(): ReactElement {
  return (
    <Section title="Your stall">
      <Panel ruled>
        <ShopModeRow />
        <ListRow
          icon="sun"
          title="The day"
          subtitle="Totals, and what is not handed over"
          onPress={() => goTo('TradingDay')}
        />
        <ListRow
          icon="link"
          title="Assistant’s link"
          subtitle="Today’s money in, for whoever minds the stall"
          onPress={() => goTo('AssistantLinks')}
        />
        <ListRow
          icon="printer"
          title="“Pay here” sign"
          subtitle="Your account details, to print"
          onPress={() => goTo('PaySign')}
        />
      </Panel>
    </Section>
  );
}
