/** Who gave a command and why, for the audit log. */
export interface Mandate {
  actor: string;
  reason: string;
}
