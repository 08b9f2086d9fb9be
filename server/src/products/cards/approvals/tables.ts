import type { CardApproval } from '@money-transfer/core/cards/approvals';

type Shown = 'id' | 'cardId' | 'merchant' | 'amountKobo' | 'original' | 'status' | 'confirming';

/** Its status stays `waiting` when the time runs out, so nothing has to run for it to expire. */
export interface ApprovalRow extends Pick<CardApproval, Shown> {
  userId: string;
  challengeId: string;
  sealedCode: string | null;
  expiresAt: Date;
}

declare module '../../../platform/db/tables' {
  interface Tables {
    cardApprovals: ApprovalRow;
  }
}

export const approvalMigrations = {
  '211-card-approvals': `
    CREATE TABLE card_approvals (
      id uuid PRIMARY KEY,
      user_id uuid NOT NULL,
      card_id uuid NOT NULL,
      challenge_id text COLLATE "C" NOT NULL,
      merchant text NOT NULL,
      amount_kobo bigint NOT NULL,
      original jsonb,
      sealed_code text,
      status text NOT NULL,
      confirming boolean NOT NULL,
      expires_at timestamptz NOT NULL,
      UNIQUE (challenge_id, card_id)
    );
    CREATE INDEX card_approvals_waiting ON card_approvals (user_id, expires_at)
      WHERE status = 'waiting';
    CREATE INDEX card_approvals_by_age ON card_approvals (expires_at);
    CREATE TRIGGER changed AFTER UPDATE ON card_approvals
      FOR EACH ROW EXECUTE FUNCTION announce_change('user_id');`,
};
