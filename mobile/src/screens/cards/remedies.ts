import type { CardChange, Decline, VirtualCard } from '@money-transfer/core/cards/api';
import { adviseOn } from '@money-transfer/core/cards/declines';
import { includesMerchant, isInUse } from '@money-transfer/core/cards/rules';
import { goTo } from '../../navigation/routes';

export interface RemedyAction {
  label: string;
  onPress: () => unknown;
}

/** What the card's own screen can do at once. */
export interface CardActions {
  reveal: () => void;
  unfreeze: () => void;
  change: (change: CardChange) => void;
}

/** The one tap that mends a decline. There is none once the card has moved on from its cause. */
export function remedyFor(
  card: VirtualCard,
  decline: Decline,
  moves: CardActions,
): RemedyAction | undefined {
  const { cure: label, remedy } = adviseOn(decline);
  const { reason, merchant, amountKobo, gapKobo, owingCardId } = decline;
  const { id: cardId, controls } = card;
  const offer = (applies: boolean, onPress: () => unknown): RemedyAction | undefined =>
    applies && isInUse(card) ? { label, onPress } : undefined;

  switch (remedy) {
    case 'fund': {
      const missingKobo = owingCardId ? gapKobo : amountKobo - card.balance;
      const topUp = { cardId: owingCardId ?? cardId, amountKobo: missingKobo };
      return offer(!!missingKobo && missingKobo > 0, () => goTo('FundCard', topUp));
    }
    case 'unfreeze':
      return offer(card.status === 'frozen', moves.unfreeze);
    case 'reveal':
      return offer(true, moves.reveal);
    case 'unblock':
      return offer(includesMerchant(controls.blockedMerchants, merchant), () =>
        moves.change({ unblock: merchant }),
      );
    case 'controls':
      if (reason === 'single_use')
        return offer(controls.usedOnce, () => moves.change({ singleUse: true }));
      return offer(true, () =>
        goTo(reason.endsWith('_limit') ? 'CardLimits' : 'ManageCard', { cardId }),
      );
    case 'retry':
      return undefined;
    case 'support':
      return { label, onPress: () => goTo('Support') };
    case 'new_card':
      return { label, onPress: () => goTo('NewCard') };
  }
}
