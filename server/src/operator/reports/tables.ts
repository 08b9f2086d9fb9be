import type { OrderPartner } from '@money-transfer/core/partners/common';
import type { AccountKind } from '../../money/ledger/accounts';

export interface FloatRow {
  partner: OrderPartner;
  day: string;
  balanceKobo: number;
  /** The least that would last another day. */
  neededKobo: number;
  readAt: Date;
}

declare module '../../platform/db/tables' {
  interface Tables {
    /** What each finished day's entries come to, so that a balance is not read from the first one on. */
    dayTotals: { day: string; account: AccountKind; changeKobo: number };
    /** The last balance that each partner told on each day. */
    floats: FloatRow;
  }
}

// A range index is a few pages in all, and a payment seldom has to write to it.
export const migrations = {
  '290-reports': `
    CREATE TABLE day_totals (
      day date,
      account text,
      change_kobo bigint NOT NULL,
      PRIMARY KEY (day, account)
    );

    CREATE TABLE floats (
      day date,
      partner text,
      balance_kobo bigint NOT NULL,
      needed_kobo bigint NOT NULL,
      read_at timestamptz NOT NULL,
      PRIMARY KEY (day, partner)
    );`,

  '291-entries-by-day': `
    CREATE INDEX CONCURRENTLY entries_by_day ON entries USING brin (created_at)
      WITH (autosummarize = on);`,
};
