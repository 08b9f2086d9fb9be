import type { VirtualCard } from '@money-transfer/core/cards/api';
import { CATEGORY_NAMES } from '@money-transfer/core/cards/merchants/categories';
import { cardTitle } from '@money-transfer/core/cards/rules';
import type { ReactElement } from 'react';
import { Mark } from '../../../components/basics/Mark';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { notify } from '../../../components/feedback/notices';
import { QueryState } from '../../../components/feedback/QueryState';
import { SwitchRow } from '../../../components/forms/SwitchRow';
import { ListRow } from '../../../components/layout/ListRow';
import { Page } from '../../../components/layout/Page';
import { Panel } from '../../../components/layout/Panel';
import { useCard } from '../../../hooks/cards/useCards';
import { useSubscriptions } from '../../../hooks/cards/useSubscriptions';
import { useIfFocused } from '../../../hooks/common/useIfFocused';
import { useOnline } from '../../../hooks/common/useOnline';
import { goTo } from '../../../navigation/routes';
import { changeCard } from '../../../services/cards/cards';
import { changeSubscription } from '../../../services/cards/subscriptions';
import { leaveScreen } from '../routes';
import { useCardTap } from '../useCardTap';
import { SubscriptionNotices, type SubscriptionProps } from './SubscriptionNotices';
import { useSubscriptionTap } from './useSubscriptionTap';
import { costOf, standingOf } from './words';

export function SubscriptionPage({ route }: { route: { params: { id: string } } }): ReactElement {
  const subscriptions = useSubscriptions();
  const ifFocused = useIfFocused();
  // Here, because unmarking takes the rest of the page away.
  const { send, busy } = useSubscriptionTap();
  const { id } = route.params;
  return (
    <Page title="Subscription" onRefresh={subscriptions.refetch}>
      <QueryState query={subscriptions}>
        {({ items }) => {
          const subscription = items.find((item) => item.id === id);
          return subscription ? (
            <Details
              subscription={subscription}
              busy={busy}
              guard={(priceGuard) => send(() => changeSubscription(id, { priceGuard }))}
              unmark={() =>
                send(
                  () => changeSubscription(id, { unmark: true }),
                  () => ifFocused(leaveScreen),
                )
              }
            />
          ) : (
            <EmptyState
              drawing="calendar"
              title="No longer a subscription"
              message="It has stopped renewing, or was unmarked."
            />
          );
        }}
      </QueryState>
    </Page>
  );
}

interface DetailsProps extends Pick<SubscriptionProps, 'subscription'> {
  busy: boolean;
  guard: (isOn: boolean) => void;
  unmark: () => void;
}

function Details({ subscription, busy, guard, unmark }: DetailsProps): ReactElement {
  const { cardId, merchant, merchantName, category, blocked, priceGuard } = subscription;
  const card = useCard(cardId).data;
  const cardTap = useCardTap();
  const disabled = !useOnline() || busy || cardTap.busy;

  async function block(isOn: boolean): Promise<VirtualCard> {
    const changed = await changeCard(cardId, isOn ? { block: merchant } : { unblock: merchant });
    if (isOn)
      notify.success(
        `${merchantName} is blocked`,
        'Cancel with them too, so that they stop billing you.',
      );
    return changed;
  }

  return (
    <>
      <Panel ruled>
        <ListRow
          leading={<Mark name={merchantName} />}
          title={merchantName}
          subtitle={CATEGORY_NAMES[category]}
          onPress={() => goTo('Merchant', { merchant })}
        />
        <ListRow icon="repeat" title={costOf(subscription)} subtitle={standingOf(subscription)} />
        {card && (
          <ListRow
            icon="credit-card"
            title={cardTitle(card)}
            onPress={() => goTo('Card', { cardId })}
          />
        )}
      </Panel>
      {card && <SubscriptionNotices card={card} subscription={subscription} />}
      <Panel ruled>
        <SwitchRow
          icon="shield"
          title="Price guard"
          subtitle="Decline it if it costs more than last time."
          value={priceGuard}
          disabled={disabled}
          onChange={guard}
        />
        <SwitchRow
          icon="slash"
          title="Block merchant"
          subtitle="Decline all its charges on this card."
          value={blocked}
          disabled={disabled}
          onChange={(isOn) => cardTap.send(() => block(isOn))}
        />
        <ListRow icon="x" title="This is not a subscription" trailing={null} onPress={unmark} />
      </Panel>
    </>
  );
}
