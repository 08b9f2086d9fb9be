import { alertsFeature } from '../screens/alerts/feature';
import { billsFeature } from '../screens/bills/feature';
import { cardsFeature } from '../screens/cards/feature';
import { checkFeature } from '../screens/check/feature';
import { FundWallet } from '../screens/fund/FundWallet';
import { PaymentRecovery } from '../screens/pay/PaymentRecovery';
import { Result } from '../screens/pay/Result';
import { Receipt } from '../screens/receipt/Receipt';
import { settingsFeature } from '../screens/settings/feature';
import { stallFeature } from '../screens/stall/feature';
import { statementsFeature } from '../screens/statements/feature';
import { supportFeature } from '../screens/support/feature';
import { topupsFeature } from '../screens/topups/feature';
import type { Feature } from './feature';
import { goToTab } from './routes';

const walletFeature: Feature = {
  screens: { FundWallet, Result, Receipt },
  tiles: { Send: () => goToTab('Send') },
  WhileUnlocked: PaymentRecovery,
};

/** Where several fill one slot, they are drawn in this order. */
export const FEATURES: readonly Feature[] = [
  walletFeature,
  settingsFeature,
  alertsFeature,
  checkFeature,
  stallFeature,
  topupsFeature,
  cardsFeature,
  billsFeature,
  statementsFeature,
  supportFeature,
];
