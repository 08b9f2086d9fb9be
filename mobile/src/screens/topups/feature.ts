import type { Transaction } from '@money-transfer/core/money/api/transactions';
import type { TopUp } from '@money-transfer/core/top-ups/api';
import type { Feature } from '../../navigation/feature';
import { goTo } from '../../navigation/routes';
import { AfterTopUp, ReceiptActions } from './AfterTopUp';
import { BuyAgain } from './people/BuyAgain';
import { HomeBuyAgain } from './people/BuyAgainStrip';
import { BuyAirtime } from './BuyAirtime';
import { BuyData } from './plans/BuyData';
import { RemindersRow } from './people/RemindersRow';
import { SeveralPeople } from './lists/SeveralPeople';
import type { ListToOpen } from './lists/useListCheckout';
import { NotArrived } from './missing/NotArrived';
import { Spending } from './people/Spending';
import { TopUpWarnings } from './TopUpWarnings';

/** With `forList`, the screen pays nothing: it adds a line to the list, or changes `editing`. */
type FormParams = { forList: boolean; editing?: TopUp } | undefined;

declare module '../../navigation/routes' {
  interface StackParams {
    Airtime: FormParams;
    Data: FormParams;
    SeveralPeople: ListToOpen | undefined;
    NotArrived: { topUp: Transaction };
    TopUpSpending: undefined;
    /** Opens Confirm for a past top-up, at today's price. */
    BuyAgain: { transactionId: string };
  }
}

export const topupsFeature: Feature = {
  screens: {
    Airtime: BuyAirtime,
    Data: BuyData,
    SeveralPeople,
    TopUpSpending: Spending,
    BuyAgain,
    NotArrived,
  },
  tiles: { Airtime: () => goTo('Airtime'), Data: () => goTo('Data') },
  settingsRows: [RemindersRow],
  HomeSection: HomeBuyAgain,
  ConfirmWarning: TopUpWarnings,
  ResultSection: AfterTopUp,
  ReceiptSection: ReceiptActions,
};
