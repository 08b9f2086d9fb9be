// Whether a purchase may go ahead, from the card as it stands. No I/O.
import type { Decline } from '@money-transfer/core/cards/api';
import {
  describeMerchant,
  includesMerchant,
  isSameMerchant,
} from '@money-transfer/core/cards/merchants/merchant';
import { isInUse, WRONG_CODES_TO_FREEZE } from '@money-transfer/core/cards/rules';
import { priceOf } from '@money-transfer/core/cards/subscriptions/prices';
import type { AuthorisationRequest } from '@money-transfer/core/partners/issuer';
import type { LockedCard } from '../store';
import { guardAgainst } from '../subscriptions/price-guard';
import { isCheck } from '../subscriptions/trials';
import type { AuthorisationRow, CardRow } from '../tables';
import { countSpending, forgetDecline, spentInMonth, spentOnDay } from '../usage';
import { claimOnePayment, isOpenOnce, keptFrom, raisesOpening, setOpening } from './one-payment';

type Objection = Omit<Decline, 'merchant' | 'amountKobo'> & Partial<Pick<Decline, 'amountKobo'>>;

const NIGERIA = /^(NG|NGA|566|NIGERIA)$/;

export function freeze(card: CardRow): void {
  card.status = 'frozen';
  setOpening(card, null);
}

/** An issuer that names no country may still say that the price was not in naira. */
const isForeign = ({ country, original }: AuthorisationRequest): boolean =>
  country ? !NIGERIA.test(country) : !!original && original.currency !== 'NGN';

function objectionTo(
  request: AuthorisationRequest,
  extraKobo: number,
  card: LockedCard,
  now: Date,
  raised?: AuthorisationRow,
): Objection | undefined {
  const { amountKobo, merchant, codeCheck, declinedFor, raiseId } = request;
  const { controls, usage, debt, merchantNotes: notes } = card;
  if (!isInUse(card)) return { reason: 'terminated' };
  // Before the freeze, so that nobody is told to unfreeze for someone who is guessing.
  if (codeCheck === 'wrong') return { reason: 'wrong_security_code' };
  if (declinedFor) return { reason: declinedFor };
  if (includesMerchant(controls.blockedMerchants, merchant, notes))
    return { reason: 'merchant_blocked' };
  if (controls.blockBetting && describeMerchant(request).category === 'betting') {
    return { reason: 'betting_blocked' };
  }
  if (controls.blockForeign && isForeign(request)) return { reason: 'foreign_blocked' };
  if (card.status === 'frozen' && !raisesOpening(request, card, now)) {
    if (!isOpenOnce(card, now)) return { reason: 'frozen' };
    const lockedTo = keptFrom(request, usage.opening, notes);
    if (lockedTo) return { reason: 'frozen', lockedTo };
  }
  if (card.holderStatus === 'frozen') return { reason: 'account_locked', walletFrozen: true };
  if (card.holderStatus !== 'active') return { reason: 'account_locked' };
  if (debt) return { reason: 'card_owing', owingCardId: debt.cardId, gapKobo: debt.owedKobo };
  if (controls.lockedTo !== null && !isSameMerchant(controls.lockedTo, merchant, notes)) {
    return { reason: 'merchant_locked', lockedTo: controls.lockedTo };
  }
  if (!raiseId) {
    if (controls.usedOnce) return { reason: 'single_use' };
    const lockedTo = keptFrom(request, usage.singleUse, notes);
    if (lockedTo) return { reason: 'single_use', lockedTo };
  }
  if (extraKobo === 0) return undefined;
  if (controls.trial && !isCheck(request, card, controls.trial, now))
    return { reason: 'free_trial' };
  const subscriptionId = guardAgainst(request, card, now, raised)?.id;
  if (subscriptionId) {
    return {
      reason: 'price_rise',
      subscriptionId,
      // The whole price is what the holder is asked to allow, even on a raise.
      amountKobo,
      original: priceOf(request).original ?? undefined,
    };
  }

  const ceilings = [
    ['purchase_limit', controls.purchaseLimitKobo, amountKobo - extraKobo],
    ['daily_limit', controls.dailyLimitKobo, spentOnDay(usage, now)],
    ['monthly_limit', controls.monthlyLimitKobo, spentInMonth(usage, now)],
    ['insufficient_funds', card.availableKobo, 0],
  ] as const;
  for (const [reason, ceilingKobo, usedKobo] of ceilings) {
    const gapKobo = usedKobo + extraKobo - (ceilingKobo ?? Infinity);
    if (gapKobo > 0) return { reason, gapKobo };
  }
  return undefined;
}

function approve(
  card: LockedCard,
  request: AuthorisationRequest,
  extraKobo: number,
  now: Date,
): void {
  const { controls, usage } = card;
  claimOnePayment(card, request, now);
  if (controls.merchantLock && !request.raiseId) controls.lockedTo ??= request.merchant;
  if (controls.trial) controls.trial.merchant ??= request.merchant;
  if (extraKobo === 0) return;
  card.availableKobo -= extraKobo;
  card.heldKobo += extraKobo;
  usage.declinesInARow = 0;
  countSpending(usage, now, extraKobo);
  forgetDecline(usage);
}

export interface Decision {
  decline?: Decline;
  frozeCard?: boolean;
}

/**
 * Decides, and leaves `card` as the next purchase must find it. `extraKobo` is what would newly be
 * held, which is less than the request's total when a hold is being `raised`.
 */
export function decide(
  card: LockedCard,
  request: AuthorisationRequest,
  extraKobo: number,
  now: Date,
  raised?: AuthorisationRow,
): Decision {
  const { usage } = card;
  if (request.codeCheck === 'right') usage.wrongCodes = 0;
  const objection = objectionTo(request, extraKobo, card, now, raised);
  if (!objection) {
    approve(card, request, extraKobo, now);
    return {};
  }

  const decline = { merchant: request.merchant, amountKobo: extraKobo, ...objection };
  usage.lastDecline = decline;
  usage.declinesInARow += 1;
  if (decline.reason !== 'wrong_security_code') return { decline };

  usage.wrongCodes += 1;
  const canSpend = card.status === 'active' || isOpenOnce(card, now);
  const frozeCard = canSpend && usage.wrongCodes >= WRONG_CODES_TO_FREEZE;
  if (frozeCard) freeze(card);
  return { decline, frozeCard };
}
