import type { User } from '@money-transfer/core/money/api/wallet';
import type { Generated, Selectable } from 'kysely';
import type { Tables } from '../platform/db/tables';

export type SecretKind = 'password' | 'sign_in_pin' | 'transaction_pin';
export type CodePurpose = 'sign_up' | 'sign_in' | 'recovery' | 'limits';
/** Why a device was signed out from elsewhere. */
export type SignOutReason =
  'other_device' | 'frozen' | 'secret_replaced' | 'restored' | 'closed' | 'unused';

declare module '../platform/db/tables' {
  interface Tables {
    users: Omit<User, 'createdAt'> & {
      /** The user's own freeze, which is apart from the operator's lock in `status`. */
      frozenAt: Date | null;
      createdAt: Date;
    };
    credentials: {
      userId: string;
      kind: SecretKind;
      hash: string;
      failures: Generated<number>;
      lockedUntil: Date | null;
    };
    devices: {
      id: string;
      userId: string;
      /** True once both PINs have been set or confirmed on it. */
      known: Generated<boolean>;
      /** Null while signed out. Every token of a sign-in names it, so clearing it ends them all. */
      sessionId: string | null;
      /** Its session has had the password and the SMS code, and no PIN yet. */
      signingIn: Generated<boolean>;
      /** The account was made on it, so it is never a new device. */
      signedUp: Generated<boolean>;
      name: string | null;
      /** Its last session that was ended from elsewhere, whose tokens are told why. */
      endedSessionId: string | null;
      endedReason: SignOutReason | null;
      unlocked: Generated<boolean>;
      unlockCount: Generated<number>;
      refreshCount: Generated<number>;
      pinFailures: Generated<number>;
      biometricHash: string | null;
      pushToken: string | null;
      pushKind: 'local' | 'fcm' | 'apns' | null;
      pushHidesBalance: Generated<boolean>;
      lastSeen: Date;
      createdAt: Date;
    };
    securityEvents: {
      id: string;
      userId: string;
      title: string;
      /** Null when no signed-in device did it. */
      deviceId: string | null;
      createdAt: Date;
    };
    smsChallenges: {
      id: string;
      phone: string;
      purpose: CodePurpose;
      /** Empty until the gateway has taken the code. */
      codeMac: string;
      sealedContext: string;
      /** A recovery code that has not been sent. */
      sealedSms: string | null;
      tries: number;
      /** The next code may be asked for a minute after this. */
      requestedAt: Date;
      /** The code's life runs from this. */
      sentAt: Date;
      dueAt: Date | null;
      createdAt: Date;
    };
  }
}

export type UserRow = Selectable<Tables['users']>;
export type ChallengeRow = Tables['smsChallenges'];
export type DeviceRow = Selectable<Tables['devices']>;

export const migrations = {
  '010-auth': `
    CREATE TABLE users (
      id uuid PRIMARY KEY,
      phone text NOT NULL,
      email text NOT NULL,
      first_name text NOT NULL,
      last_name text NOT NULL,
      status text NOT NULL CHECK (status IN ('active', 'locked', 'closed')),
      created_at timestamptz NOT NULL
    );
    CREATE UNIQUE INDEX users_open_phone ON users (phone) WHERE status <> 'closed';
    CREATE INDEX users_closed_phone ON users (phone) WHERE status = 'closed';

    CREATE TABLE credentials (
      user_id uuid NOT NULL REFERENCES users,
      kind text NOT NULL,
      hash text NOT NULL,
      failures int NOT NULL DEFAULT 0,
      locked_until timestamptz,
      PRIMARY KEY (user_id, kind)
    );

    CREATE TABLE devices (
      id uuid PRIMARY KEY,
      user_id uuid NOT NULL REFERENCES users,
      known boolean NOT NULL DEFAULT false,
      session_id uuid UNIQUE,
      unlocked boolean NOT NULL DEFAULT false,
      unlock_count int NOT NULL DEFAULT 0,
      refresh_count int NOT NULL DEFAULT 0,
      pin_failures int NOT NULL DEFAULT 0,
      biometric_hash text,
      push_token text UNIQUE,
      push_kind text,
      last_seen timestamptz NOT NULL,
      created_at timestamptz NOT NULL
    ) WITH (fillfactor = 80);
    CREATE INDEX devices_user ON devices (user_id);

    CREATE TABLE sms_challenges (
      id uuid PRIMARY KEY,
      phone text NOT NULL,
      purpose text NOT NULL,
      code_mac text NOT NULL,
      sealed_context text NOT NULL,
      tries int NOT NULL,
      sent_at timestamptz NOT NULL,
      created_at timestamptz NOT NULL,
      UNIQUE (phone, purpose)
    );`,

  '111-queued-codes': `
    ALTER TABLE sms_challenges ADD sealed_sms text, ADD due_at timestamptz,
      ADD requested_at timestamptz NOT NULL DEFAULT now();
    UPDATE sms_challenges SET requested_at = sent_at;
    CREATE INDEX sms_challenges_due ON sms_challenges (purpose, due_at) WHERE due_at IS NOT NULL;`,

  '146-push-hides-balance':
    'ALTER TABLE devices ADD push_hides_balance boolean NOT NULL DEFAULT false;',

  '280-freezes': 'ALTER TABLE users ADD frozen_at timestamptz;',

  '281-one-device': `
    ALTER TABLE devices ADD signing_in boolean NOT NULL DEFAULT false,
      ADD signed_up boolean NOT NULL DEFAULT false, ADD name text,
      ADD ended_session_id uuid, ADD ended_reason text;`,

  '282-ended-sessions': `
    CREATE INDEX CONCURRENTLY devices_ended_session ON devices (ended_session_id)
      WHERE ended_session_id IS NOT NULL;`,

  '283-security-events': `
    CREATE TABLE security_events (
      id uuid PRIMARY KEY,
      user_id uuid NOT NULL,
      device_id uuid,
      created_at timestamptz NOT NULL,
      title text NOT NULL
    );
    CREATE INDEX security_events_latest ON security_events (user_id, created_at, id);
    CREATE INDEX security_events_age ON security_events (created_at);`,
};
