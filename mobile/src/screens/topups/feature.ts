import type { Feature } from '../../navigation/feature';
import { goTo } from '../../navigation/routes';
import { AfterTopUp, BuyAgainButton } from './AfterTopUp';
import { BuyAgain } from './people/BuyAgain';
import { HomeBuyAgain } from './people/BuyAgainStrip';
import { BuyAirtime } from './BuyAirtime';
import { BuyData } from './plans/BuyData';
import { RemindersRow } from './people/RemindersRow';
import { SeveralPeople } from './lists/SeveralPeople';
import { Spending } from './people/Spending';
import { TopUpWarnings } from './TopUpWarnings';

/** With `forList`, the screen adds a line to the list for several people and pays nothing. */
type FormParams = { forList: boolean } | undefined;

declare module '../../navigation/routes' {
  interface StackParams {
    Airtime: FormParams;
    Data: FormParams;
    SeveralPeople: undefined;
    TopUpSpending: undefined;
    /** Opens Confirm for a past top-up, at today's price. */
    BuyAgain: { transactionId: string };
  }
}

export const topupsFeature: Feature = {
  screens: { Airtime: BuyAirtime, Data: BuyData, SeveralPeople, TopUpSpending: Spending, BuyAgain },
  tiles: { Airtime: () => goTo('Airtime'), Data: () => goTo('Data') },
  settingsRows: [RemindersRow],
  HomeSection: HomeBuyAgain,
  ConfirmWarning: TopUpWarnings,
  ResultSection: AfterTopUp,
  ReceiptSection: BuyAgainButton,
};
