// Who gives a command and why, for the audit log.
import { userInfo } from 'node:os';
import { textReader } from '@money-transfer/core/common/fields';
import type { AuditNote } from '@money-transfer/server/operator/audit/note';
import type { Command } from 'commander';
import { operatorCommand, type OperatorOptions } from './installation';
import { typedArgument } from './typed-argument';

export interface SignedOptions extends OperatorOptions {
  by?: string;
}

export interface AuditedOptions extends SignedOptions {
  reason: string;
}

const readName = typedArgument(textReader({ label: 'name', maxLength: 100 }));
const readReason = typedArgument(textReader({ label: 'reason', maxLength: 2_000 }));

export const signedCommand = (name: string): Command =>
  operatorCommand(name).option(
    '--by <name>',
    'who, for the audit log (default: your login name)',
    readName,
  );

/** A command that changes a user's money or access, and so needs a reason. */
export const auditedCommand = (name: string): Command =>
  signedCommand(name).requiredOption('--reason <text>', 'why, for the audit log', readReason);

/** Asked only when needed, since a container's user often has no name. */
function loginName(): string {
  try {
    return userInfo().username;
  } catch {
    throw new Error('This system user has no name. Give yours with --by.');
  }
}

export const actorOf = ({ by }: SignedOptions): string => `operator:${by ?? loginName()}`;

export const auditNoteOf = (options: AuditedOptions): AuditNote => ({
  actor: actorOf(options),
  reason: options.reason,
});
