import type { Overview } from '@money-transfer/core/money/api/overview';
import type { Db, Tx } from '../platform/db/database';
import type { Platform } from '../platform/platform';
import type { UserRow } from './tables';

/** What identity needs of the money layer, which lies above this one. */
export interface WalletHooks {
  /** Runs in the commit that creates the user. */
  open(tx: Tx, user: UserRow): Promise<void>;
  /** Runs first in the commit of a freeze, and leaves the wallet locked. */
  freeze(tx: Tx, userId: string): Promise<void>;
  lock(tx: Tx, userId: string): Promise<unknown>;
  /** Whether any transaction was ever made in it. */
  hasHistory(db: Db, userId: string): Promise<boolean>;
  closeWithUser(tx: Tx, userId: string): Promise<void>;
  /** Starts the 24 careful hours that follow a new device or a reset. It locks the wallet. */
  startFirstDay(tx: Tx, now: Date, userId: string): Promise<void>;
  requestAccountNumber(user: UserRow): Promise<void>;
  readOverview(userId: string): Promise<Overview>;
}

export interface SignUpBudget {
  /** For the whole installation. */
  smsPerHour: number;
  /** Tells the operator that a sign-up was turned away. */
  onExhausted(): Promise<unknown>;
}

export type SecretDeps = Pick<IdentityDeps, 'db' | 'keys' | 'clock' | 'wallets'>;

export interface IdentityDeps extends Platform {
  wallets: WalletHooks;
  signUpBudget: SignUpBudget;
}
