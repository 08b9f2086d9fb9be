import { StackActions } from '@react-navigation/native';
import { navigationRef } from '../../navigation/routes';

interface OfCard {
  cardId: string;
}

declare module '../../navigation/routes' {
  interface StackParams {
    NewCard: undefined;
    Card: OfCard;
    FundCard: OfCard & { amountKobo?: number };
    ManageCard: OfCard;
    CardLimits: OfCard;
    BlockedMerchants: OfCard;
    CardLook: OfCard;
    CardWithdrawal: OfCard;
    CardTermination: OfCard;
  }
}

/** Closes the screens above a card's own. */
export function returnToCard(cardId: string): void {
  navigationRef.dispatch(StackActions.popTo('Card', { cardId }));
}

export const leaveScreen = (): void => navigationRef.goBack();
