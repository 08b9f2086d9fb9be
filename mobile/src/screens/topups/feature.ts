import type { Transaction } from '@money-transfer/core/money/api/transactions';
import type { TopUp } from '@money-transfer/core/top-ups/api';
import type { Feature } from '../../navigation/feature';
import { goTo } from '../../navigation/routes';
import { AfterTopUp, ReceiptActions } from './AfterTopUp';
import { BuyAgain } from './people/BuyAgain';
import { HomePeople } from './people/HomePeople';
import { People } from './people/People';
import { PersonPage } from './people/PersonPage';
import { BuyAirtime } from './BuyAirtime';
import { BuyData } from './plans/BuyData';
import { RemindersRow } from './people/RemindersRow';
import { SeveralPeople } from './lists/SeveralPeople';
import type { ListToOpen } from './lists/useListCheckout';
import { NotArrived } from './missing/NotArrived';
import { Spending } from './people/Spending';
import { RoutineForm, type RoutineStart } from './routines/RoutineForm';
import { RoutinePage } from './routines/RoutinePage';
import { TopUpWarnings } from './TopUpWarnings';

interface FormStart {
  /** The screen pays nothing: it adds a line to the list, or changes `editing`. */
  forList?: boolean;
  editing?: TopUp;
  /** That list is the routine being written. */
  forRoutine?: boolean;
  /** The person has been chosen already, so a tap on a bundle opens Confirm. */
  phone?: string;
}
type FormParams = FormStart | undefined;

declare module '../../navigation/routes' {
  interface StackParams {
    Airtime: FormParams;
    Data: FormParams;
    SeveralPeople: ListToOpen | undefined;
    NotArrived: { topUp: Transaction };
    TopUpSpending: undefined;
    People: undefined;
    Person: { phone: string };
    /** With `confirm`, it opens Confirm for the turn that is due. */
    Routine: { id: string; confirm?: boolean };
    RoutineForm: RoutineStart;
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
    People,
    Person: PersonPage,
    Routine: RoutinePage,
    RoutineForm,
  },
  tiles: { Airtime: () => goTo('Airtime'), Data: () => goTo('Data') },
  settingsRows: [{ Row: RemindersRow, soldAs: 'data' }],
  HomeSection: HomePeople,
  ConfirmWarning: TopUpWarnings,
  ResultSection: AfterTopUp,
  ReceiptSection: ReceiptActions,
};
