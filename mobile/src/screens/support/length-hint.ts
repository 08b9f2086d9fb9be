import { MESSAGE_MAX_LENGTH } from '@money-transfer/core/support/rules';

const WARNING_LENGTH = MESSAGE_MAX_LENGTH * 0.9;

/** Counts only near the limit. The field never cuts text, so nothing pasted is lost unseen. */
export function lengthHint(message: string): string | undefined {
  const { length } = Array.from(message);
  return length < WARNING_LENGTH ? undefined : `${length} of ${MESSAGE_MAX_LENGTH} characters`;
}
