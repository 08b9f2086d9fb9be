import type { Selectable } from 'kysely';
import type { Tables } from '../../platform/db/tables';

declare module '../../platform/db/tables' {
  interface Tables {
    /** What agents and operators have done and seen. The database refuses to change a row. */
    auditLog: {
      id: string;
      /** Such as `agent:ada@example.com` or `operator:root`. */
      actor: string;
      /** Such as `lookup.phone` or `user.lock`. */
      action: string;
      subject: string;
      detail: Record<string, unknown>;
      createdAt: Date;
    };
  }
}

export type AuditRow = Selectable<Tables['auditLog']>;

export const migrations = {
  '060-audit-log': `
    CREATE TABLE audit_log (
      id uuid PRIMARY KEY,
      created_at timestamptz NOT NULL,
      actor text NOT NULL,
      action text NOT NULL,
      subject text NOT NULL,
      detail jsonb NOT NULL
    );
    CREATE INDEX audit_log_by_subject ON audit_log (subject, created_at);

    CREATE FUNCTION refuse_rewriting_audit_log() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN RAISE integrity_constraint_violation USING MESSAGE = 'The audit log is append-only.'; END $$;
    CREATE TRIGGER audit_log_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_log
      FOR EACH STATEMENT EXECUTE FUNCTION refuse_rewriting_audit_log();`,
};
