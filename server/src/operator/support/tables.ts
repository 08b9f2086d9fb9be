import type { Ticket, TicketMessage } from '@money-transfer/core/support/api';
import type { Generated, Selectable } from 'kysely';
import type { Tables } from '../../platform/db/tables';

declare module '../../platform/db/tables' {
  interface Tables {
    agents: {
      id: string;
      email: string;
      name: string;
      passwordHash: string;
      /** Null until the agent has proved an authenticator with one of its codes. */
      sealedTotpSecret: string | null;
      /** The time step of the last code that was taken. */
      totpStep: number | null;
      codeFailures: Generated<number>;
      lockedUntil: Date | null;
      disabledAt: Date | null;
      createdAt: Date;
    };
    agentSessions: {
      id: string;
      agentId: string;
      /** Only the password has been given, so it opens no page. */
      awaitsCode: boolean;
      lastSeen: Date;
      createdAt: Date;
    };
    /** Kept for every address that is tried, so a lockout says nothing about who is an agent. */
    agentSignInTries: { email: string; tries: number; lockedUntil: Date | null; forgottenAt: Date };
    tickets: {
      id: string;
      userId: string;
      reference: string;
      subject: string;
      status: Ticket['status'];
      transactionId: string | null;
      createdAt: Date;
      updatedAt: Date;
    };
    ticketMessages: {
      id: string;
      ticketId: string;
      position: Generated<number>;
      reference: string;
      author: TicketMessage['author'];
      agentId: string | null;
      body: string;
      createdAt: Date;
    };
  }
}

export type AgentRow = Selectable<Tables['agents']>;
export type TicketRow = Selectable<Tables['tickets']>;

export const migrations = {
  '061-agents': `
    CREATE TABLE agents (
      id uuid PRIMARY KEY,
      email text NOT NULL UNIQUE,
      name text NOT NULL,
      password_hash text NOT NULL,
      disabled_at timestamptz,
      created_at timestamptz NOT NULL
    );

    CREATE TABLE agent_sessions (
      id uuid PRIMARY KEY,
      agent_id uuid NOT NULL REFERENCES agents,
      last_seen timestamptz NOT NULL,
      created_at timestamptz NOT NULL
    );

    CREATE TABLE agent_sign_in_tries (
      email text PRIMARY KEY,
      tries int NOT NULL,
      forgotten_at timestamptz NOT NULL
    );`,

  '062-tickets': `
    CREATE TABLE tickets (
      id uuid PRIMARY KEY,
      user_id uuid NOT NULL REFERENCES users,
      reference uuid NOT NULL,
      subject text NOT NULL,
      status text NOT NULL CHECK (status IN ('open', 'answered', 'closed')),
      transaction_id uuid,
      created_at timestamptz NOT NULL,
      updated_at timestamptz NOT NULL,
      UNIQUE (user_id, reference)
    );
    CREATE INDEX tickets_queue ON tickets (status, id);

    CREATE TABLE ticket_messages (
      id uuid PRIMARY KEY,
      ticket_id uuid NOT NULL REFERENCES tickets,
      position bigint GENERATED ALWAYS AS IDENTITY,
      reference uuid NOT NULL,
      author text NOT NULL CHECK (author IN ('user', 'agent')),
      agent_id uuid REFERENCES agents,
      body text NOT NULL CHECK (char_length(body) <= 2000),
      created_at timestamptz NOT NULL,
      UNIQUE (ticket_id, reference)
    );`,

  '092-ticket-history':
    'CREATE INDEX CONCURRENTLY tickets_history ON tickets (user_id, created_at, id);',

  '110-agent-lockouts': `
    ALTER TABLE agent_sign_in_tries ADD locked_until timestamptz;
    UPDATE agent_sign_in_tries SET tries = 0, locked_until = forgotten_at WHERE tries >= 5;`,

  '294-authenticators': `
    ALTER TABLE agents ADD sealed_totp_secret text, ADD totp_step bigint,
      ADD code_failures int NOT NULL DEFAULT 0, ADD locked_until timestamptz;
    ALTER TABLE agent_sessions ADD awaits_code boolean NOT NULL DEFAULT false;`,
};
