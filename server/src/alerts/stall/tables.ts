import type { SummaryHour } from '@money-transfer/core/stall/rules';

export interface LinkRow {
  id: string;
  userId: string;
  /** The sign-in that made it. The link works only while that lasts. */
  sessionId: string;
  secretHash: string;
  name: string;
  createdAt: Date;
  expiresAt: Date;
  lastOpenedAt: Date | null;
}

declare module '../../platform/db/tables' {
  interface Tables {
    /** Each user's last start of shop mode. It is on until that device next unlocks. */
    shopModes: { userId: string; sessionId: string; unlockCount: number };
    assistantLinks: LinkRow;
    eveningSummaries: { userId: string; hour: SummaryHour; dueAt: Date };
  }
}

export const migrations = {
  '240-stall': `
    CREATE TABLE shop_modes (
      user_id uuid PRIMARY KEY,
      session_id uuid NOT NULL,
      unlock_count int NOT NULL
    );

    CREATE TABLE evening_summaries (
      user_id uuid PRIMARY KEY,
      hour int NOT NULL,
      due_at timestamptz NOT NULL
    );
    CREATE INDEX evening_summaries_due ON evening_summaries (due_at);

    CREATE TABLE assistant_links (
      id uuid PRIMARY KEY,
      user_id uuid NOT NULL,
      session_id uuid NOT NULL,
      secret_hash text NOT NULL UNIQUE,
      name text NOT NULL,
      created_at timestamptz NOT NULL,
      expires_at timestamptz NOT NULL,
      last_opened_at timestamptz
    );
    CREATE INDEX assistant_links_by_user ON assistant_links (user_id);
    CREATE TRIGGER changed AFTER INSERT OR DELETE ON assistant_links
      FOR EACH ROW EXECUTE FUNCTION announce_change('user_id');

    -- A trigger, so that no code that locks or closes an account can forget its links.
    CREATE FUNCTION end_assistant_links() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        DELETE FROM assistant_links WHERE user_id = NEW.id;
        RETURN NULL;
      END $$;
    CREATE TRIGGER ends_assistant_links AFTER UPDATE OF status ON users
      FOR EACH ROW WHEN (NEW.status <> 'active') EXECUTE FUNCTION end_assistant_links();`,
};
