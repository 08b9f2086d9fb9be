import type { Feature } from '../../navigation/feature';
import { goToTab } from '../../navigation/routes';
import { Approval } from './Approval';
import { BlockedMerchants } from './BlockedMerchants';
import { CardLimits } from './CardLimits';
import { CardLook } from './CardLook';
import { CardPage } from './CardPage';
import { CardsTab } from './CardsTab';
import { CardTermination } from './CardTermination';
import { CardWithdrawal } from './CardWithdrawal';
import { DisputePage } from './disputes/Disputes';
import { NewDispute } from './disputes/NewDispute';
import { Unrecognised } from './disputes/Unrecognised';
import { CardReceiptRows, NewCardRow } from './EntryPoints';
import { FundCard } from './FundCard';
import { LooseningSheet } from './LooseningSheet';
import { ManageCard } from './ManageCard';
import { NewCard } from './NewCard';
import { WaitingApprovals } from './WaitingApprovals';
import { ReplaceCard } from './replace/ReplaceCard';
import { screenOfCard } from './WithCard';
import { MerchantPage } from './merchants/MerchantPage';
import { AllSubscriptions } from './subscriptions/SubscriptionList';
import { SubscriptionPage } from './subscriptions/SubscriptionPage';

export const cardsFeature: Feature = {
  screens: {
    NewCard,
    FundCard,
    Merchant: MerchantPage,
    Subscriptions: AllSubscriptions,
    Subscription: SubscriptionPage,
    CardApproval: Approval,
    Card: screenOfCard('Card', CardPage),
    ManageCard: screenOfCard('Manage card', ManageCard),
    CardLimits: screenOfCard('Spending limits', CardLimits),
    BlockedMerchants: screenOfCard('Blocked merchants', BlockedMerchants),
    CardLook: screenOfCard('Name and colour', CardLook),
    CardWithdrawal: screenOfCard('Withdraw to wallet', CardWithdrawal),
    CardTermination: screenOfCard('Terminate card', CardTermination),
    ReplaceCard: screenOfCard('Replace card', ReplaceCard),
    Unrecognised,
    NewDispute,
    Dispute: DisputePage,
  },
  tabs: { Cards: CardsTab },
  tiles: { Cards: () => goToTab('Cards') },
  HomeSection: WaitingApprovals,
  WhileSignedIn: LooseningSheet,
  ResultSection: NewCardRow,
  ReceiptSection: CardReceiptRows,
};
