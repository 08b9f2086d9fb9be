import type { CardControls, PendingCard } from '@money-transfer/core/cards/api';
import { CARD_COLOURS, DEFAULT_CARD_NAME } from '@money-transfer/core/cards/design';
import { MAX_OPEN_CARDS } from '@money-transfer/core/cards/rules';
import { after, DAY_MS } from '@money-transfer/core/common/time';
import type { TransactionRow } from '../../../money/ledger/tables';
import { openCardAccount } from '../../../money/ledger/wallets';
import { requireAmount, stored, type PaymentKind } from '../../../money/payment-kind';
import type { Tx } from '../../../platform/db/database';
import { only } from '../../../platform/db/statement';
import { refused } from '../../../platform/http/refusal';
import { book, cardDetail, reportIfOwing, sweepIfTerminated } from '../book';
import { requireInUse, requireNoDebt } from '../guards';
import { changeCurrentCard } from '../replace/succession';
import { takeOver } from '../replace/take-over';
import { changeCard, findOwnCard, lockCard, selectCardQuota } from '../store';
import { newTrial } from '../subscriptions/trials';
import { forgetDecline, newUsage } from '../usage';
import { markTerminated } from './closing';

export const LANE = 'issuer';
const DEFAULT_COLOUR = 'indigo';

const NO_CONTROLS: CardControls = {
  purchaseLimitKobo: null,
  dailyLimitKobo: null,
  monthlyLimitKobo: null,
  merchantLock: false,
  lockedTo: null,
  singleUse: false,
  usedOnce: false,
  blockedMerchants: [],
  blockBetting: false,
  blockForeign: false,
};

export const designOf = ({ detail }: TransactionRow): Pick<PendingCard, 'name' | 'colour'> => ({
  name: stored(detail.cardName),
  colour: stored(CARD_COLOURS.find((colour) => colour === detail.cardColour)),
});

async function putOnCard(tx: Tx, now: Date, payment: TransactionRow): Promise<void> {
  const { id: transactionId, userId, amountKobo, detail } = payment;
  const funded = await changeCurrentCard(tx, stored(detail.cardId), async (card) => {
    forgetDecline(card.usage);
    await book(
      tx,
      now,
      card,
      { kind: 'funding', amountKobo, transactionId },
      {
        moves: [{ from: 'issuer', to: { card: card.id }, amountKobo }],
      },
    );
    await sweepIfTerminated(tx, now, card);
  });
  if (funded?.userId !== userId) throw new Error(`The payer has no card ${detail.cardId}.`);
}

async function takeOffCard(tx: Tx, now: Date, payment: TransactionRow): Promise<void> {
  const { id: transactionId, amountKobo, detail } = payment;
  const cardId = stored(detail.cardId);
  // A replacement put none of the wallet's money on its card, so there is only the card to end.
  if (detail.replacesCardId) {
    await changeCard(tx, cardId, (card) => markTerminated(tx, now, card));
    return;
  }
  await changeCurrentCard(tx, cardId, async (card) => {
    await book(
      tx,
      now,
      card,
      { kind: 'reversal', amountKobo, transactionId },
      {
        moves: [{ from: { card: card.id }, to: 'issuer', amountKobo }],
      },
    );
    const wasCreation = (detail.recoveryOf ?? payment.type) === 'card_create';
    if (wasCreation && card.id === cardId) await markTerminated(tx, now, card);
    await reportIfOwing(tx, now, card, transactionId);
  });
}

export const cardCreation: PaymentKind<'card_create'> = {
  type: 'card_create',
  soldAs: 'cards',
  partner: 'issuer',
  lanes: [LANE],

  // The card takes its payment's id, so a resend after a restore names the card that the issuer made.
  price(
    deps,
    _payer,
    { amountKobo, name = DEFAULT_CARD_NAME, colour = DEFAULT_COLOUR, trialDays },
    id,
  ) {
    requireAmount(deps, 'cardFunding', amountKobo);
    return {
      amountKobo,
      feeKobo: deps.business.fees.cardCreationKobo,
      counterparty: { name },
      detail: { cardId: id, cardName: name, cardColour: colour, trialDays },
      lane: LANE,
    };
  },

  async check(tx, userId) {
    const { openCount, debt } = only(await selectCardQuota(tx, userId));
    requireNoDebt(debt, 'create another');
    if (openCount >= MAX_OPEN_CARDS) {
      const message = `You can have ${MAX_OPEN_CARDS} cards at a time. Terminate one to create another.`;
      throw refused('too_many_cards', message);
    }
  },

  order: async ({ id, amountKobo, detail }, readPayer) => ({
    type: 'card_create',
    id,
    amountKobo: detail.orderedKobo ?? amountKobo,
    cardId: stored(detail.cardId),
    holder: await readPayer(),
  }),

  readDelivery({ id, detail }, { delivery }) {
    if (!delivery?.card) return undefined;
    const ifForgotten = { cardId: id, cardName: DEFAULT_CARD_NAME, cardColour: DEFAULT_COLOUR };
    return { detail: { ...ifForgotten, ...detail, cardLast4: delivery.card.last4.slice(-4) } };
  },

  async afterDelivery(tx, now, payment, { delivery }) {
    const { userId, detail } = payment;
    const { partnerCardId, brand } = stored(delivery?.card);
    const id = stored(detail.cardId);
    // A creation that was reversed and then recovered has left its card, terminated.
    const { replacesCardId } = detail;
    if (await lockCard(tx, id)) return replacesCardId ? undefined : putOnCard(tx, now, payment);
    await openCardAccount(tx, userId, id);
    await tx
      .insertInto('cards')
      .values({
        ...designOf(payment),
        id,
        userId,
        partnerCardId,
        brand,
        last4: stored(detail.cardLast4),
        status: 'active',
        closing: false,
        controls: {
          ...NO_CONTROLS,
          trial: detail.trialDays ? newTrial(now, detail.trialDays) : null,
        },
        usage: newUsage(now),
        createdAt: now,
        // Its first reveal usually tells us its expiry before then.
        reviewAt: after(now, DAY_MS),
      })
      .execute();
    await (replacesCardId ? takeOver(tx, now, replacesCardId, id) : putOnCard(tx, now, payment));
  },

  undoDelivery: takeOffCard,
};

export const cardFunding: PaymentKind<'card_fund'> = {
  type: 'card_fund',
  partner: 'issuer',
  lanes: [LANE],

  async price(deps, { userId }, { amountKobo, cardId }) {
    const card = await findOwnCard(deps.db, userId, cardId);
    requireAmount(deps, 'cardFunding', amountKobo);
    // A debt outlives its card, and this is the only way to pay it.
    if (card.availableKobo >= 0) requireInUse(card, 'be funded');
    return { amountKobo, counterparty: { name: card.name }, detail: cardDetail(card), lane: LANE };
  },

  order: ({ id, amountKobo, detail }) => ({
    type: 'card_fund',
    id,
    amountKobo,
    cardId: stored(detail.cardId),
  }),

  readDelivery({ detail }, { delivery }) {
    const cardId = detail.cardId ?? delivery?.cardId;
    return cardId ? { detail: { cardId } } : undefined;
  },

  afterDelivery: putOnCard,
  undoDelivery: takeOffCard,
};
