import type { OrderPartner } from '@money-transfer/core/partners/common';

declare module '../platform/db/tables' {
  interface Tables {
    /** Each key that has ever made secrets here, until nothing depends on it. */
    secretKeys: { id: string; retired: boolean };
    reconciledDays: { partner: OrderPartner; day: string };
    /** The orders that recent statements listed, which shows up payments that none of them did. */
    statementLines: { partner: OrderPartner; key: string; day: string };
  }
}

export const migrations = {
  '080-operations': `
    CREATE TABLE secret_keys (id text PRIMARY KEY);

    CREATE TABLE reconciled_days (partner text, day date, PRIMARY KEY (partner, day));

    CREATE TABLE statement_lines (
      partner text,
      key text COLLATE "C",
      day date NOT NULL,
      PRIMARY KEY (partner, key)
    );`,

  '098-retired-keys': 'ALTER TABLE secret_keys ADD retired boolean NOT NULL DEFAULT false;',
};
