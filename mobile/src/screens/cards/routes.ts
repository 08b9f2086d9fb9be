import { StackActions } from '@react-navigation/native';
import { goTo, goToTab, navigationRef } from '../../navigation/routes';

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
    ReplaceCard: OfCard;
    /** A hold, a check or a decline has no `transactionId`. */
    Unrecognised: OfCard & {
      merchant: string;
      amount: string;
      createdAt: string;
      transactionId?: string;
    };
    NewDispute: { id: string; about: string };
    Dispute: { id: string };
  }
}

/** Closes the screens above a card's own. */
export function returnToCard(cardId: string): void {
  navigationRef.dispatch(StackActions.popTo('Card', { cardId }));
}

/** Leaves no screen of the card that it replaced to go back to. */
export function showOnlyCard(cardId: string): void {
  goToTab('Cards');
  goTo('Card', { cardId });
}

export const leaveScreen = (): void => navigationRef.goBack();
