/** Who gave a command and why, for the audit log. */
export interface AuditNote {
  actor: string;
  reason: string;
}
