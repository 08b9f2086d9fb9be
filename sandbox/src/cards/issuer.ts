// The issuer's side of a card's life: making it, showing it and closing it.
import { randomUUID } from 'node:crypto';
import { IdParams } from '@money-transfer/core/common/api';
import { monthsAfter, SECOND_MS, watDay } from '@money-transfer/core/common/time';
import type { ClosureNotice, ClosureReply } from '@money-transfer/core/partners/issuer';
import { DELIVERED } from '@money-transfer/core/partners/orders';
import { outage, Refusal } from '../http';
import type { SandboxContext } from '../module';
import { secretsOf, YEARS_VALID } from './secrets';

const SLOW_CLOSURE_MS = 4 * SECOND_MS;

export interface IssuedCard {
  cardId: string;
  seed: string;
  issuedOn: string;
  closed: boolean;
}

export interface Issuer {
  byId(cardId: string): IssuedCard | undefined;
  byNumber(number: string): IssuedCard | undefined;
  /** Gives the notice that would tell of it. */
  close(card: IssuedCard): ClosureNotice;
  /** Backdates it, so that it expires at the end of this month. */
  age(card: IssuedCard): void;
}

export function serveIssuer(context: SandboxContext): Issuer {
  const { app, clock, notices, orders, statements, store, switches, timers } = context;
  const cards = store.map<IssuedCard>('cards');
  const idsByNumber = new Map([...cards.values()].map((c) => [secretsOf(c).number, c.cardId]));

  function issue(cardId: string): IssuedCard {
    const card = { cardId, seed: randomUUID(), issuedOn: watDay(clock.now()), closed: false };
    const { number } = secretsOf(card);
    if (idsByNumber.has(number)) return issue(cardId);
    idsByNumber.set(number, cardId);
    cards.set(cardId, card);
    return card;
  }

  function close(card: IssuedCard): ClosureNotice {
    const notice: ClosureNotice = { type: 'card_closure', cardId: card.cardId };
    cards.set(card.cardId, { ...card, closed: true });
    statements.record('issuer', notice);
    return notice;
  }

  function reach(cardId: string): IssuedCard {
    if (switches.now().payment === 'down') throw outage();
    const card = cards.get(cardId);
    if (!card) throw new Refusal(404, 'not_found', 'There is no such card.');
    return card;
  }

  orders.fulfilWith('card_create', ({ cardId }) => {
    const last4 = secretsOf(cards.get(cardId) ?? issue(cardId)).number.slice(-4);
    const card = { partnerCardId: `SBX-CARD-${cardId}`, last4, brand: 'Visa' };
    return { code: DELIVERED, delivery: { card } };
  });

  orders.fulfilWith('card_fund', ({ cardId }) => ({ code: DELIVERED, delivery: { cardId } }));

  const schema = { params: IdParams };
  app.get('/issuer/cards/:id/secrets', { schema }, ({ params }) => secretsOf(reach(params.id)));

  app.post('/issuer/cards/:id/close', { schema }, ({ params }): ClosureReply => {
    const card = reach(params.id);
    const pace = card.closed ? 'succeed' : switches.now().payment;
    if (pace === 'slow') timers.after(SLOW_CLOSURE_MS, () => notices.post('issuer', close(card)));
    if (pace === 'slow' || pace === 'hang') return { status: 'closing' };
    notices.post('issuer', close(card));
    return { status: 'closed' };
  });

  return {
    close,
    age(card) {
      const issuedOn = watDay(monthsAfter(clock.now(), -12 * YEARS_VALID));
      cards.set(card.cardId, { ...card, issuedOn });
    },
    byId: (cardId) => cards.get(cardId),
    byNumber: (number) => cards.get(idsByNumber.get(number) ?? ''),
  };
}
