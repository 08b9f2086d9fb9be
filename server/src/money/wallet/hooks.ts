import type { WalletHooks } from '../../identity/deps';
import type { Deps } from '../../platform/platform';
import { openWallet } from '../ledger/wallets';
import { requestAccountNumber } from './account-numbers';
import { readOverview } from './overview';

export const walletHooks = (deps: Deps<'db' | 'partners'>): WalletHooks => ({
  open: (tx, { id, firstName, lastName }) => openWallet(tx, id, `${firstName} ${lastName}`),
  requestAccountNumber: (user) => requestAccountNumber(deps, user),
  readOverview: (userId) => readOverview(deps.db, userId),
});
