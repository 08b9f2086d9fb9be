// Whether a purchase may go ahead, from the card as it stands. No I/O.
import type { Decline } from '@money-transfer/core/cards/api';
import { includesMerchant, isInUse, WRONG_CODES_TO_FREEZE } from '@money-transfer/core/cards/rules';
import type { AuthorisationRequest } from '@money-transfer/core/partners/issuer';
import type { LockedCard } from '../store';
import type { CardRow } from '../tables';
import { countSpending, forgetDecline, spentInMonth, spentOnDay } from '../usage';

type Objection = Omit<Decline, 'merchant' | 'amountKobo'>;

export const isOpenOnce = ({ openUntil }: CardRow, now: Date): boolean =>
  openUntil !== null && openUntil > now;

export function freeze(card: CardRow): void {
  card.status = 'frozen';
  card.openUntil = null;
}

function objectionTo(
  { amountKobo, merchant, codeCheck }: AuthorisationRequest,
  card: LockedCard,
  now: Date,
): Objection | undefined {
  const { controls, usage, debt } = card;
  if (!isInUse(card)) return { reason: 'terminated' };
  // Before the freeze, so that nobody is told to unfreeze for someone who is guessing.
  if (codeCheck === 'wrong') return { reason: 'wrong_security_code' };
  if (includesMerchant(controls.blockedMerchants, merchant)) return { reason: 'merchant_blocked' };
  if (card.status === 'frozen' && !isOpenOnce(card, now)) return { reason: 'frozen' };
  if (card.holderStatus !== 'active') return { reason: 'account_locked' };
  if (debt) return { reason: 'card_owing', owingCardId: debt.cardId, gapKobo: debt.owedKobo };
  if (controls.lockedTo !== null && !includesMerchant([controls.lockedTo], merchant)) {
    return { reason: 'merchant_locked', lockedTo: controls.lockedTo };
  }
  if (controls.usedOnce) return { reason: 'single_use' };

  const ceilings = [
    ['purchase_limit', controls.purchaseLimitKobo, 0],
    ['daily_limit', controls.dailyLimitKobo, spentOnDay(usage, now)],
    ['monthly_limit', controls.monthlyLimitKobo, spentInMonth(usage, now)],
    ['insufficient_funds', card.availableKobo, 0],
  ] as const;
  for (const [reason, ceilingKobo, usedKobo] of ceilings) {
    const gapKobo = usedKobo + amountKobo - (ceilingKobo ?? Infinity);
    if (gapKobo > 0) return { reason, gapKobo };
  }
  return undefined;
}

function approve(
  card: LockedCard,
  { amountKobo, merchant }: AuthorisationRequest,
  now: Date,
): void {
  const { controls, usage } = card;
  card.availableKobo -= amountKobo;
  card.heldKobo += amountKobo;
  card.openUntil = null;
  if (controls.merchantLock) controls.lockedTo ??= merchant;
  controls.usedOnce = controls.singleUse;
  usage.declinesInARow = 0;
  countSpending(usage, now, amountKobo);
  forgetDecline(usage);
}

export interface Decision {
  decline?: Decline;
  frozeCard?: boolean;
}

/** Decides, and leaves `card` as the next purchase must find it. */
export function decide(card: LockedCard, request: AuthorisationRequest, now: Date): Decision {
  const { usage } = card;
  if (request.codeCheck === 'right') usage.wrongCodes = 0;
  const objection = objectionTo(request, card, now);
  if (!objection) {
    approve(card, request, now);
    return {};
  }

  const decline = { ...objection, merchant: request.merchant, amountKobo: request.amountKobo };
  usage.lastDecline = decline;
  usage.declinesInARow += 1;
  if (decline.reason !== 'wrong_security_code') return { decline };

  usage.wrongCodes += 1;
  const canSpend = card.status === 'active' || isOpenOnce(card, now);
  const frozeCard = canSpend && usage.wrongCodes >= WRONG_CODES_TO_FREEZE;
  if (frozeCard) freeze(card);
  return { decline, frozeCard };
}
