// Two cards and a wallet, as sums. Each card starts with one purchase that may be disputed.
import { DEFAULT_BUSINESS } from '@money-transfer/core/business/terms';
import { naira } from '@money-transfer/core/money/naira';

export const OPENING_KOBO = naira(100_000);
export const FUNDING_KOBO = naira(3_500);
export const DISPUTED_KOBO = naira(1_000);

/** `seen` collects the rarer things that happened, to show that a run reached them. */
export function newModel(seen) {
  const cards = [0, 1].map(() => ({
    free: FUNDING_KOBO - DISPUTED_KOBO,
    sales: new Map(),
    status: 'active',
    number: 0,
    won: 0,
    refunded: 0,
  }));
  const walletKobo =
    OPENING_KOBO - cards.length * (FUNDING_KOBO + DEFAULT_BUSINESS.fees.cardCreationKobo);
  const spentKobo = cards.length * DISPUTED_KOBO;
  return { cards, walletKobo, spentKobo, replacements: 0, booked: new Set(), seen };
}

/** A dispute tops the merchant's refunds up to the price, and never past it. */
const returned = ({ won, refunded }) => Math.max(refunded, Math.min(DISPUTED_KOBO, won + refunded));

export function step(model, { id, kind, card: index, purchase, amountKobo, final, named }) {
  if (model.booked.has(id)) return;
  const card = model.cards[index];
  const sale = card.sales.get(purchase) ?? { held: 0, captured: 0 };
  const isOpen = card.status !== 'terminated';
  const isClear = isOpen && model.cards.every(({ free }) => free >= 0);
  const isOldNumber = named < card.number;
  const canHold = (kobo) => isClear && card.status === 'active' && kobo <= card.free;
  const hold = (kobo) => {
    card.free += sale.held - kobo;
    card.sales.set(purchase, Object.assign(sale, { held: kobo }));
  };
  const fromWallet = (kobo) => {
    model.walletKobo -= kobo;
    card.free += kobo;
    model.booked.add(id);
  };
  const spend = (kobo) => {
    model.spentKobo += kobo;
    card.free -= kobo;
    model.booked.add(id);
  };
  const giveBack = (change) => spend(returned(card) - returned(Object.assign(card, change)));

  switch (kind) {
    case 'authorise':
      if (!isOldNumber && !card.sales.has(purchase)) hold(canHold(amountKobo) ? amountKobo : 0);
      break;
    case 'raise': {
      const extraKobo = amountKobo - sale.held - sale.captured;
      model.booked.add(id);
      if (isOldNumber || !sale.held || extraKobo <= 0 || !canHold(extraKobo)) break;
      hold(sale.held + extraKobo);
      model.seen.add('a raise');
      break;
    }
    case 'capture':
    case 'void':
    case 'expiry':
      hold(kind === 'capture' && final ? 0 : Math.max(0, sale.held - amountKobo));
      spend(kind === 'capture' ? amountKobo : 0);
      if (kind === 'capture') sale.captured += amountKobo;
      if (isOldNumber) model.seen.add('a late clearing');
      break;
    case 'refund':
      spend(-amountKobo);
      break;
    case 'won':
      if (!card.won && card.refunded) model.seen.add('a win after a refund');
      giveBack({ won: card.won || amountKobo });
      break;
    case 'refundDisputed':
      if (card.won) model.seen.add('a refund after a win');
      giveBack({ refunded: card.refunded + amountKobo });
      break;
    case 'fund':
      if (isOpen || card.free < 0) fromWallet(amountKobo);
      break;
    case 'withdraw':
      if (isClear && amountKobo <= card.free) fromWallet(-amountKobo);
      break;
    case 'replace':
      if (!isClear) break;
      model.booked.add(id);
      if ((model.replacements += 1) > 3) model.walletKobo -= DEFAULT_BUSINESS.fees.cardCreationKobo;
      card.sales = new Map([...card.sales].filter(([, { held }]) => held > 0));
      Object.assign(card, { status: 'active', number: card.number + 1 });
      if (card.sales.size > 0) model.seen.add('a replacement with holds');
      break;
    default: {
      const status = { freeze: 'frozen', unfreeze: 'active', terminate: 'terminated' }[kind];
      if (isOpen && status) card.status = status;
    }
  }

  if (card.status === 'terminated' && card.free > 0) {
    model.walletKobo += card.free;
    card.free = 0;
  }
}
