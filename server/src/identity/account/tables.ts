declare module '../../platform/db/tables' {
  interface Tables {
    /** New PINs that wait out their 24 hours. */
    pinResets: {
      userId: string;
      signInPinHash: string;
      transactionPinHash: string;
      /** The device that asked, which stays signed in. */
      deviceId: string | null;
      effectiveAt: Date;
    };
  }
}

export const migrations = {
  '070-account': `
    CREATE TABLE pin_resets (
      user_id uuid PRIMARY KEY REFERENCES users,
      sign_in_pin_hash text NOT NULL,
      transaction_pin_hash text NOT NULL,
      device_id uuid,
      effective_at timestamptz NOT NULL
    );
    CREATE INDEX pin_resets_due ON pin_resets (effective_at);`,
};
