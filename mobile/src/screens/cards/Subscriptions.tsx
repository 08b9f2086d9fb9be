import type { Subscription, VirtualCard } from '@money-transfer/core/cards/api';
import {
  includesMerchant,
  missingFor,
  isInUse,
  type Cadence,
} from '@money-transfer/core/cards/rules';
import { formatNairaShort } from '@money-transfer/core/money/naira';
import { formatDay } from '@money-transfer/core/common/wat-format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/basics/Button';
import { Callout } from '../../components/feedback/Callout';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Mark } from '../../components/basics/Mark';
import { ListRow } from '../../components/layout/ListRow';
import { notify } from '../../components/feedback/notices';
import { Panel } from '../../components/layout/Panel';
import { QueryState } from '../../components/feedback/QueryState';
import { Stack } from '../../components/layout/Stack';
import { useCardPart } from '../../hooks/cards/useCards';
import { useOnline } from '../../hooks/common/useOnline';
import { goTo } from '../../navigation/routes';
import { changeCard } from '../../services/cards/cards';
import { SPACE } from '../../theme/metrics';
import { useCardTap } from './useCardTap';
import type { CardProps } from './WithCard';

const PERIODS: Record<Cadence, string> = { weekly: 'week', monthly: 'month', yearly: 'year' };

export const priceOf = ({ amountKobo, cadence }: Subscription): string =>
  `${formatNairaShort(amountKobo)} a ${PERIODS[cadence]}`;

export function Subscriptions({ card }: CardProps): ReactElement {
  const subscriptions = useCardPart(card.id, 'subscriptions');
  return (
    <QueryState query={subscriptions}>
      {(items) =>
        items.length === 0 ? (
          <EmptyState
            drawing="calendar"
            title="No subscriptions"
            message={
              isInUse(card)
                ? 'Charges that repeat will appear here, with their next date.'
                : 'Nothing renews on a terminated card.'
            }
          />
        ) : (
          <Panel ruled>
            {items.map((item) => (
              <SubscriptionRow key={item.merchant} card={card} subscription={item} />
            ))}
          </Panel>
        )
      }
    </QueryState>
  );
}

function SubscriptionRow({
  card,
  subscription,
}: CardProps & { subscription: Subscription }): ReactElement {
  const { merchant, nextDueAt, roseFromKobo } = subscription;
  const targetKobo = card.balance + subscription.shortByKobo;
  const shortByKobo = missingFor(card, targetKobo);
  const online = useOnline();
  const { send, busy } = useCardTap();
  const blocked = includesMerchant(card.controls.blockedMerchants, merchant);
  const verb = blocked ? 'Unblock' : 'Block';

  async function toggle(): Promise<VirtualCard> {
    const changed = await changeCard(
      card.id,
      blocked ? { unblock: merchant } : { block: merchant },
    );
    if (!blocked)
      notify.success(
        `${merchant} is blocked`,
        'Cancel with them too, so that they stop billing you.',
      );
    return changed;
  }

  return (
    <View>
      <ListRow
        leading={<Mark name={merchant} />}
        title={merchant}
        subtitle={`${priceOf(subscription)} · ${blocked ? 'Blocked' : `Next on ${formatDay(nextDueAt)}`}`}
        action={
          <Button
            kind="secondary"
            compact
            label={verb}
            aria-label={`${verb} ${merchant}`}
            busy={busy}
            disabled={!online}
            onPress={() => send(toggle)}
            style={styles.toggle}
          />
        }
      />
      {!blocked && (roseFromKobo !== null || shortByKobo > 0) && (
        <Stack gap="sm" style={styles.warnings}>
          {roseFromKobo !== null && (
            <Callout
              icon="trending-up"
              message={`The price rose from ${formatNairaShort(roseFromKobo)}.`}
            />
          )}
          {shortByKobo > 0 && (
            <Callout
              tone="waiting"
              message={`The card will be ${formatNairaShort(shortByKobo)} short.`}
              action={{
                label: `Add ${formatNairaShort(shortByKobo)}`,
                onPress: () => goTo('FundCard', { cardId: card.id, targetKobo }),
              }}
            />
          )}
        </Stack>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { marginLeft: SPACE.md },
  warnings: { paddingBottom: SPACE.lg },
});
