// The alerts of card events that are not transactions.
import type { Decline } from '@money-transfer/core/cards/api';
import type { CardApproval } from '@money-transfer/core/cards/approvals';
import { adviseOn, declineLine } from '@money-transfer/core/cards/declines';
import { describeMerchant } from '@money-transfer/core/cards/merchants/merchant';
import { cardTitle, WRONG_CODES_TO_FREEZE } from '@money-transfer/core/cards/rules';
import { formatOriginal } from '@money-transfer/core/cards/subscriptions/prices';
import { formatNaira, formatNairaShort } from '@money-transfer/core/money/naira';
import type { NewAlert } from '../../outbox/record';
import { plainName } from '../../money/wording/plain-name';
import type { Card } from './store';

/** A merchant chooses its own name, which must not pass for our words, an amount or a link. */
export const quoted = (merchant: string, { merchantNotes }: Pick<Card, 'merchantNotes'>): string =>
  `“${plainName(describeMerchant(merchant, merchantNotes).name)}”`;

export const cardAlert = (card: Card, title: string, body: string): NewAlert => ({
  userId: card.userId,
  category: 'card',
  title,
  body,
  link: { to: 'card', cardId: card.id },
});

/** The link names the balance to reach too, since the card may have moved on before it is tapped. */
export const withTopUp = (
  alert: NewAlert,
  { id, availableKobo }: Pick<Card, 'id' | 'availableKobo'>,
  amountKobo: number,
): NewAlert => ({
  ...alert,
  link: { to: 'fund_card', cardId: id, amountKobo, targetKobo: availableKobo + amountKobo },
});

export function approvalAlert(
  card: Card,
  { id, merchant, amountKobo }: Pick<CardApproval, 'id' | 'merchant' | 'amountKobo'>,
): NewAlert {
  const wish = amountKobo > 0 ? `take ${formatNaira(amountKobo)} from` : 'check';
  const body = `${quoted(merchant, card)} wants to ${wish} ${cardTitle(card)}. Answer in the app.`;
  return {
    ...cardAlert(card, 'Is this you?', body),
    link: { to: 'card_approval', approvalId: id },
  };
}

export const withSubscription = (alert: NewAlert, subscriptionId: string): NewAlert => ({
  ...alert,
  link: { to: 'subscription', subscriptionId },
});

export const holdAlert = (card: Card, merchant: string, amountKobo: number): NewAlert =>
  cardAlert(
    card,
    'Card purchase approved',
    `${formatNaira(amountKobo)} is on hold for ${quoted(merchant, card)}. ${cardTitle(card)} has ${formatNaira(card.availableKobo)} left.`,
  );

export const raiseAlert = (card: Card, merchant: string, totalKobo: number): NewAlert =>
  cardAlert(
    card,
    'Hold raised',
    `${quoted(merchant, card)} raised its hold to ${formatNaira(totalKobo)}. ${cardTitle(card)} has ${formatNaira(card.availableKobo)} left.`,
  );

export const checkAlert = (card: Card, merchant: string): NewAlert =>
  cardAlert(
    card,
    'Card checked',
    `${quoted(merchant, card)} checked that ${cardTitle(card)} works. Nothing was taken. If that was not you, freeze it.`,
  );

/** Where money that has just come back to the card ends up. */
function whereItWent(card: Card, amountKobo: number): string {
  const title = cardTitle(card);
  if (card.availableKobo <= 0) return `went toward what ${title} owed`;
  const where = card.status === 'terminated' ? 'in your wallet' : `back on ${title}`;
  return card.availableKobo < amountKobo
    ? `paid what ${title} owed, and the rest is ${where}`
    : `is ${where}`;
}

export const releaseAlert = (card: Card, merchant: string, amountKobo: number): NewAlert =>
  cardAlert(
    card,
    'Hold released',
    `${formatNaira(amountKobo)} held for ${quoted(merchant, card)} ${whereItWent(card, amountKobo)}.`,
  );

export function declineAlert(card: Card, decline: Decline): NewAlert {
  const { amountKobo, merchant, gapKobo = 0, owingCardId, lockedTo } = decline;
  const inCurrency = decline.original ? ` (${formatOriginal(decline.original)})` : '';
  const line = declineLine({ ...decline, lockedTo: lockedTo && quoted(lockedTo, card) });
  const alert = cardAlert(
    card,
    'Card declined',
    `${line}. ${formatNaira(amountKobo)}${inCurrency} at ${quoted(merchant, card)} on ${cardTitle(card)}. Declines are free.`,
  );
  if (decline.subscriptionId) return withSubscription(alert, decline.subscriptionId);
  const short = owingCardId ? { id: owingCardId, availableKobo: -gapKobo } : card;
  return adviseOn(decline).remedy === 'fund' ? withTopUp(alert, short, gapKobo) : alert;
}

export const guessingAlert = (card: Card): NewAlert =>
  cardAlert(
    card,
    'Card frozen for your safety',
    `${cardTitle(card)} was tried with a wrong security code ${WRONG_CODES_TO_FREEZE} times. If that was not you, terminate it.`,
  );

export function owingAlert(card: Card): NewAlert {
  const owedKobo = -card.availableKobo;
  const body = `${cardTitle(card)} was charged more than it had. Add ${formatNairaShort(owedKobo)} to use your cards again. Your wallet was not touched.`;
  return withTopUp(cardAlert(card, 'Card owes money', body), card, owedKobo);
}

export function terminationAlert(card: Card): NewAlert {
  const what =
    card.terminatedBy === 'issuer'
      ? `The issuer closed ${cardTitle(card)}.`
      : `${cardTitle(card)} can no longer be used.`;
  const holds =
    card.heldKobo > 0
      ? ` ${formatNaira(card.heldKobo)} is still on hold. What merchants do not take goes to your wallet.`
      : ' Any later refund goes to your wallet.';
  return cardAlert(card, 'Card terminated', what + holds);
}
