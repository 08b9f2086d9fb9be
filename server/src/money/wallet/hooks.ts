import type { WalletHooks } from '../../identity/deps';
import { closeWithUser } from '../closing';
import type { MoneyDeps } from '../deps';
import { lockWallet } from '../ledger/lock';
import { startFirstDay } from '../ledger/spending-limits';
import { openWallet } from '../ledger/wallets';
import { requestAccountNumber } from './account-numbers';
import { readOverview } from './overview';

export const walletHooks = (deps: MoneyDeps): WalletHooks => ({
  open: (tx, { id, firstName, lastName }) => openWallet(tx, id, `${firstName} ${lastName}`),
  async freeze(tx, userId) {
    await lockWallet(tx, userId);
    const booking = { deps, tx, now: deps.clock.now() };
    for (const hook of deps.freezeHooks) await hook(booking, userId);
  },
  lock: lockWallet,
  async hasHistory(db, userId) {
    const any = db.selectFrom('transactions').select('id').where('userId', '=', userId).limit(1);
    return (await any.executeTakeFirst()) !== undefined;
  },
  closeWithUser,
  startFirstDay,
  requestAccountNumber: async (user) => void (await requestAccountNumber(deps, user)),
  readOverview: (userId) => readOverview(deps, userId),
});
