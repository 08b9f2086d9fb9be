import { missingFor } from '@money-transfer/core/cards/rules';
import type { Subscription } from '@money-transfer/core/cards/subscriptions/api';
import { formatPrice } from '@money-transfer/core/cards/subscriptions/prices';
import { formatNairaShort } from '@money-transfer/core/money/naira';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Callout } from '../../../components/feedback/Callout';
import { Stack } from '../../../components/layout/Stack';
import { goTo } from '../../../navigation/routes';
import { changeSubscription } from '../../../services/cards/subscriptions';
import type { CardProps } from '../WithCard';
import { useSubscriptionTap } from './useSubscriptionTap';

export interface SubscriptionProps extends CardProps {
  subscription: Subscription;
}

/** Whatever about a subscription needs its holder's eye, with its remedy. */
export function SubscriptionNotices({
  card,
  subscription,
  style,
}: SubscriptionProps & { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { id, asked, allowed, roseFromKobo, roseFromOriginal, original } = subscription;
  const { send } = useSubscriptionTap();
  const targetKobo = card.balance + subscription.shortByKobo;
  const shortByKobo = missingFor(card, targetKobo);
  const short = formatNairaShort(shortByKobo);
  if (subscription.blocked || !(asked || allowed || roseFromKobo || shortByKobo > 0)) return null;
  return (
    <Stack gap="sm" style={style}>
      {asked && (
        <Callout
          tone="waiting"
          icon="shield"
          message={`They asked for ${formatPrice(asked)}, and your price guard declined it.`}
          action={{
            label: 'Allow the new price',
            onPress: () => send(() => changeSubscription(id, { allowKobo: asked.amountKobo })),
          }}
        />
      )}
      {allowed && (
        <Callout
          tone="positive"
          message={`You allowed ${formatPrice(allowed)}. Ask them to try again, or wait until they do.`}
        />
      )}
      {roseFromKobo !== null && (
        <Callout
          icon="trending-up"
          message={`The price rose from ${formatPrice({ amountKobo: roseFromKobo, original: roseFromOriginal })}.`}
        />
      )}
      {shortByKobo > 0 && (
        <Callout
          tone="waiting"
          message={
            original
              ? `The card may be ${short} short, allowing for the rate.`
              : `The card will be ${short} short.`
          }
          action={{
            label: `Add ${short}`,
            onPress: () => goTo('FundCard', { cardId: card.id, targetKobo }),
          }}
        />
      )}
    </Stack>
  );
}
