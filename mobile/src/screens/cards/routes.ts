import { StackActions } from '@react-navigation/native';
import { navigationRef } from '../../navigation/routes';

interface OfCard {
  cardId: string;
}

declare module '../../navigation/routes' {
  interface StackParams {
    NewCard: undefined;
    Card: OfCard;
    /** `targetKobo` is the balance that the card needs. The screen works out what it lacks now. */
    FundCard: OfCard & { targetKobo?: number };
    CardApproval: { approvalId: string };
    ManageCard: OfCard;
    CardLimits: OfCard;
    BlockedMerchants: OfCard;
    CardLook: OfCard;
    Merchant: { merchant: string };
    Subscriptions: undefined;
    Subscription: { id: string };
    CardWithdrawal: OfCard;
    CardTermination: OfCard;
  }
}

/** Closes the screens above a card's own. */
export function returnToCard(cardId: string): void {
  navigationRef.dispatch(StackActions.popTo('Card', { cardId }));
}

export const leaveScreen = (): void => navigationRef.goBack();
