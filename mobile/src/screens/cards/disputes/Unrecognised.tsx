import type { MerchantHistory } from '@money-transfer/core/cards/disputes/api';
import { CATEGORY_NAMES } from '@money-transfer/core/cards/merchants/categories';
import { cardTitle, isInUse } from '@money-transfer/core/cards/rules';
import { formatDay, formatMoment } from '@money-transfer/core/common/wat-format';
import { formatNaira } from '@money-transfer/core/money/naira';
import type { ReactElement } from 'react';
import { Mark } from '../../../components/basics/Mark';
import { Text } from '../../../components/basics/Text';
import { Callout } from '../../../components/feedback/Callout';
import { QueryState } from '../../../components/feedback/QueryState';
import { DetailRows } from '../../../components/layout/DetailRows';
import { ListRow } from '../../../components/layout/ListRow';
import { Page } from '../../../components/layout/Page';
import { Panel } from '../../../components/layout/Panel';
import { Section } from '../../../components/layout/Section';
import { Stack } from '../../../components/layout/Stack';
import { useCard } from '../../../hooks/cards/useCards';
import { useMerchantHistory, usePurchaseReview } from '../../../hooks/cards/useDisputes';
import { useMerchantOf } from '../../../hooks/cards/useMerchants';
import { goTo, type ScreenProps } from '../../../navigation/routes';
import { freezeCard } from '../../../services/cards/cards';
import { useCardTap } from '../useCardTap';
import { DisputeRow } from './Disputes';

function historyOf({ count, totalKobo, lastAt }: MerchantHistory): string {
  if (!lastAt) return 'We found no earlier purchase of yours from this merchant.';
  return `You have paid this merchant ${count === 1 ? 'once' : `${count} times`} before, ${formatNaira(totalKobo)} in all, last on ${formatDay(lastAt)}.`;
}

function Protection({ cardId }: { cardId: string }): ReactElement | null {
  const card = useCard(cardId).data;
  const { send } = useCardTap();
  if (!card || !isInUse(card)) return null;
  const isFrozen = card.status === 'frozen';
  return (
    <Panel ruled>
      <ListRow
        icon="lock"
        title={isFrozen ? 'The card is frozen' : 'Freeze the card'}
        subtitle={`${cardTitle(card)} ${isFrozen ? 'declines' : 'will decline'} new purchases.`}
        trailing={null}
        onPress={isFrozen ? undefined : () => send(() => freezeCard(cardId))}
      />
      <ListRow
        icon="refresh-cw"
        title="Replace the card"
        subtitle="A new number, with the same money and controls."
        onPress={() => goTo('ReplaceCard', { cardId })}
      />
    </Panel>
  );
}

function DisputeOffer({ id, about }: { id: string; about: string }): ReactElement {
  return (
    <QueryState query={usePurchaseReview(id)}>
      {({ dispute, obstacle }) =>
        obstacle ? (
          <Callout tone="neutral" message={obstacle} />
        ) : (
          <Panel ruled>
            {dispute ? (
              <DisputeRow dispute={dispute} title="Your dispute" />
            ) : (
              <ListRow
                icon="flag"
                title="Dispute this purchase"
                subtitle="Ask the card's issuer for the money back."
                onPress={() => goTo('NewDispute', { id, about })}
              />
            )}
          </Panel>
        )
      }
    </QueryState>
  );
}

/** What we know comes first, since most such purchases turn out to be the user's own. */
export function Unrecognised({ route }: ScreenProps<'Unrecognised'>): ReactElement {
  const { cardId, merchant, amount, createdAt, transactionId } = route.params;
  const history = useMerchantHistory(merchant, createdAt);
  const { name, category } = useMerchantOf()(merchant);
  const replacedBy = useCard(cardId).data?.replacedBy;
  return (
    <Page title="About this purchase">
      <Stack gap="md">
        <Panel ruled>
          <ListRow
            leading={<Mark name={name} />}
            title={name}
            subtitle={category === 'other' ? undefined : CATEGORY_NAMES[category]}
          />
        </Panel>
        <QueryState query={history}>
          {(earlier) => <Callout icon="clock" message={historyOf(earlier)} />}
        </QueryState>
        <DetailRows
          rows={[
            { label: 'Charged as', value: merchant },
            { label: 'Amount', value: amount },
            { label: 'Date', value: formatMoment(createdAt) },
          ]}
        />
        <Text variant="caption" colour="muted">
          Shops often charge under another name, days after an order, or when a free trial ends.
        </Text>
      </Stack>
      <Section title="Still not yours, or not right?">
        <Stack gap="md">
          {replacedBy ? (
            <Callout
              tone="positive"
              message="That card has been replaced, so its number no longer works."
            />
          ) : (
            <Protection cardId={cardId} />
          )}
          {transactionId ? (
            <DisputeOffer id={transactionId} about={`${amount} at ${name}`} />
          ) : (
            <Callout
              tone="neutral"
              message="No money has been taken. If it is, you can dispute it from its receipt."
            />
          )}
        </Stack>
      </Section>
    </Page>
  );
}
