import type { TopUpPurchase } from '@money-transfer/core/top-ups/api';
import type { Schedule } from '@money-transfer/core/top-ups/routines/schedule';

export type StoredLine = TopUpPurchase & {
  /** When it was last saved or paid. */
  priceKobo: number;
  savedAt: string;
};

export interface RoutineRow {
  id: string;
  userId: string;
  name: string;
  schedule: Schedule;
  lines: StoredLine[];
  paused: boolean;
  /** The latest turn. Whether it has been paid is read from the transactions. */
  turnAt: Date | null;
  turnSkipped: boolean;
  /** Lines of that turn, by key, that the user skipped (true) or put back in (false). */
  skips: Record<string, boolean>;
  formerTurnAt: Date | null;
  /** The next turn by the calendar. */
  nextAt: Date | null;
  /** The latest turn whose cost was held against the wallet. */
  checkedFor: Date | null;
  /** When the job next looks at it. */
  dueAt: Date | null;
}

export const routineMigrations = {
  '261-routines': `
    CREATE TABLE top_up_routines (
      id uuid PRIMARY KEY,
      user_id uuid NOT NULL REFERENCES users,
      turn_at timestamptz,
      former_turn_at timestamptz,
      next_at timestamptz,
      checked_for timestamptz,
      due_at timestamptz,
      paused boolean NOT NULL DEFAULT false,
      turn_skipped boolean NOT NULL DEFAULT false,
      name text NOT NULL,
      schedule jsonb NOT NULL,
      lines jsonb NOT NULL,
      skips jsonb NOT NULL DEFAULT '{}'
    );
    CREATE INDEX top_up_routines_user ON top_up_routines (user_id);
    CREATE INDEX top_up_routines_due ON top_up_routines (due_at) WHERE due_at IS NOT NULL;`,
};
