import type { Bank, Beneficiary } from '@money-transfer/core/transfers/api';

declare module '../../platform/db/tables' {
  interface Tables {
    banks: Bank;
    beneficiaries: Omit<Beneficiary, 'createdAt'> & { createdAt: Date };
  }
}

export const migrations = {
  '015-transfers': `
    CREATE TABLE banks (code text PRIMARY KEY, name text NOT NULL);

    CREATE TABLE beneficiaries (
      id uuid PRIMARY KEY,
      user_id uuid NOT NULL REFERENCES users,
      bank_code text NOT NULL,
      bank_name text NOT NULL,
      account_number text NOT NULL,
      account_name text NOT NULL,
      created_at timestamptz NOT NULL,
      UNIQUE (user_id, bank_code, account_number)
    );`,
};
