import { isInUse, missingFor } from '@money-transfer/core/cards/rules';
import { formatNaira, formatNairaShort } from '@money-transfer/core/money/naira';
import { formatClock, formatDay } from '@money-transfer/core/common/wat-format';
import type { ReactElement } from 'react';
import { Callout } from '../../components/feedback/Callout';
import { useMerchantNotes, useMerchantOf } from '../../hooks/cards/useMerchants';
import { causeOf } from './events';
import { goTo } from '../../navigation/routes';
import { payOff, remedyFor, type CardActions } from './remedies';
import { showOnlyCard } from './routes';
import type { CardProps } from './WithCard';

/** Some issuers close a card after this many declines. */
const RISKY_DECLINES = 3;

/** Whatever about the card needs its holder's eye, with its remedy. */
export function CardNotices({ card, moves }: CardProps & { moves: CardActions }): ReactElement {
  const { id: cardId, balance, debt, closing, openUntil, lastDecline, terminatedAt } = card;
  const notes = useMerchantNotes();
  const merchantOf = useMerchantOf();
  const isDue = missingFor(card, 0) > 0;
  const { replacedBy } = card;
  if (replacedBy) {
    return (
      <Callout
        tone="neutral"
        message="This card was replaced. Its money, holds and refunds go to the new one."
        action={{ label: 'View new card', onPress: () => showOnlyCard(replacedBy) }}
      />
    );
  }
  return (
    <>
      {card.expiresSoon && (
        <Callout
          tone="waiting"
          title="Time to renew this card"
          message="It is at or near its expiry. Renewing is free, and keeps its money and controls."
          action={{ label: 'Renew', onPress: () => goTo('ReplaceCard', { cardId }) }}
        />
      )}
      {balance < 0 && (
        <Callout
          tone="negative"
          title={`This card owes ${formatNairaShort(-balance)}`}
          message={
            isDue
              ? 'It was charged more than it had. Your cards cannot spend until it is paid off.'
              : 'Your payment is on its way. Your cards can spend again when it arrives.'
          }
          action={isDue ? payOff(cardId) : undefined}
        />
      )}
      {debt && balance >= 0 && isInUse(card) && (
        <Callout
          tone="negative"
          title={`Another card owes ${formatNairaShort(debt.owedKobo)}`}
          message={`Your cards cannot spend until ${debt.dueKobo > 0 ? 'it is paid off' : 'your payment arrives'}.`}
          action={debt.dueKobo > 0 ? payOff(debt.cardId) : undefined}
        />
      )}
      {closing && (
        <Callout
          tone="waiting"
          icon="clock"
          title="Waiting for the issuer"
          message="The card can no longer be used. Its money returns to your wallet when the issuer confirms, and we will alert you."
        />
      )}
      {terminatedAt && (
        <Callout
          tone="neutral"
          message={`${card.terminatedBy === 'issuer' ? 'The issuer closed' : 'You terminated'} this card on ${formatDay(terminatedAt)}. Released holds and refunds go to your wallet.`}
        />
      )}
      {openUntil && (
        <Callout
          icon="unlock"
          message={`It freezes again after one purchase, or at ${formatClock(openUntil)}.`}
        />
      )}
      {lastDecline && isInUse(card) && !debt && (
        <Callout
          tone="waiting"
          title={`Declined: ${causeOf(lastDecline, merchantOf)}`}
          message={
            `${formatNaira(lastDecline.amountKobo)} at ${merchantOf(lastDecline.merchant).name}. You were not charged.` +
            (card.declinesInARow >= RISKY_DECLINES
              ? ' Many declines in a row can make the issuer close the card.'
              : '')
          }
          action={remedyFor(card, lastDecline, moves, notes)}
        />
      )}
    </>
  );
}
