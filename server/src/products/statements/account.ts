import type { StatementLine } from '@money-transfer/core/statements/api';
import type { RawBuilder } from 'kysely';

export type Wording = Omit<StatementLine, 'at' | 'changeKobo' | 'balanceKobo'>;

export interface Movement {
  id: string;
  createdAt: Date;
  changeKobo: number;
}

/** What a statement is of: a balance, and the movements that made it. */
export interface Account<Row extends Movement = Movement> {
  holder: string;
  name: string;
  /** Selects the balance as it is now. */
  balance: RawBuilder<unknown>;
  /** Selects every `Row`. An index must give them in the order of `created_at` and `id`. */
  movements: RawBuilder<unknown>;
  describe(row: Row): Wording;
}
