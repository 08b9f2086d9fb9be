import { isOnSale } from '@money-transfer/core/business/terms';
import type { CardChange, Decline, VirtualCard } from '@money-transfer/core/cards/api';
import { adviseOn } from '@money-transfer/core/cards/declines';
import type { MerchantNote } from '@money-transfer/core/cards/merchants/api';
import { includesMerchant } from '@money-transfer/core/cards/merchants/merchant';
import { isInUse, missingFor } from '@money-transfer/core/cards/rules';
import { goTo } from '../../navigation/routes';
import { useBusiness } from '../../stores/business';

export interface RemedyAction {
  label: string;
  onPress: () => unknown;
}

/** What the card's own screen can do at once. */
export interface CardActions {
  reveal: () => void;
  unfreeze: () => void;
  agree: () => void;
  change: (change: CardChange) => void;
}

export const payOff = (cardId: string): RemedyAction => ({
  label: 'Pay it off',
  onPress: () => goTo('FundCard', { cardId, targetKobo: 0 }),
});

/** Whether the control that declined a purchase would still decline it. */
function stillObjects(card: VirtualCard, { reason, amountKobo, lockedTo }: Decline): boolean {
  const { controls } = card;
  const isOver = (limitKobo: number | null, kobo: number): boolean =>
    kobo > (limitKobo ?? Infinity);
  switch (reason) {
    case 'purchase_limit':
      return isOver(controls.purchaseLimitKobo, amountKobo);
    case 'daily_limit':
      return isOver(controls.dailyLimitKobo, card.spentTodayKobo + amountKobo);
    case 'monthly_limit':
      return isOver(controls.monthlyLimitKobo, card.spentThisMonthKobo + amountKobo);
    case 'betting_blocked':
      return controls.blockBetting;
    case 'foreign_blocked':
      return controls.blockForeign;
    case 'merchant_locked':
      return controls.lockedTo === lockedTo;
    case 'single_use':
      return controls.usedOnce;
    default:
      return true;
  }
}

/** The one tap that mends a decline. There is none once the card has moved on from its cause. */
export function remedyFor(
  card: VirtualCard,
  decline: Decline,
  moves: CardActions,
  notes: MerchantNote[],
): RemedyAction | undefined {
  const { cure: label, remedy } = adviseOn(decline);
  const { reason, merchant, amountKobo, lockedTo } = decline;
  const { id: cardId, controls, debt } = card;
  const offer = (applies: boolean, onPress: () => unknown): RemedyAction | undefined =>
    applies && isInUse(card) ? { label, onPress } : undefined;

  switch (remedy) {
    case 'fund':
      if (reason === 'card_owing') return debt?.dueKobo ? payOff(debt.cardId) : undefined;
      return offer(missingFor(card, amountKobo) > 0, () =>
        goTo('FundCard', { cardId, targetKobo: amountKobo }),
      );
    case 'unfreeze':
      return offer(card.status === 'frozen' || !!(lockedTo && card.openUntil), moves.unfreeze);
    case 'reveal':
      return offer(true, moves.reveal);
    case 'unblock':
      return offer(includesMerchant(controls.blockedMerchants, merchant, notes), () =>
        moves.change({ unblock: merchant }),
      );
    case 'controls':
      // Any change to the card clears its last decline, so that one is known to stand.
      return offer(decline === card.lastDecline || stillObjects(card, decline), () =>
        reason === 'single_use'
          ? moves.change({ singleUse: true })
          : goTo(reason.endsWith('_limit') ? 'CardLimits' : 'ManageCard', { cardId }),
      );
    case 'retry':
      return undefined;
    case 'agree':
      return offer(!!controls.trial, moves.agree);
    case 'allow_price':
      return offer(true, () => goTo('Subscription', { id: decline.subscriptionId ?? '' }));
    case 'support':
      return { label, onPress: () => goTo('Support') };
    case 'new_card':
      return isOnSale(useBusiness.getState(), 'cards')
        ? { label, onPress: () => goTo('NewCard') }
        : undefined;
  }
}
