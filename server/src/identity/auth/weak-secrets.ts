import { readPhone } from '@money-transfer/core/people/phone';
import { isRepeat, isRun, weakPinProblem } from '@money-transfer/core/people/weak-secrets';
import { dictionary } from '@zxcvbn-ts/language-common';
import { refused } from '../../platform/http/refusal';

// In lower case. It leaves out repeats and runs.
const COMMON_PASSWORDS = new Set(dictionary['passwords-common']);

function weaknessOf(password: string): string | undefined {
  if (COMMON_PASSWORDS.has(password)) return 'That password is one of the first that thieves try.';
  if (isRepeat(password) || isRun(password)) return 'That password is too easy to guess.';
  if (readPhone(password).ok) return 'A phone number is too easy to guess.';
  return undefined;
}

export function refuseWeakPassword(password: string, field: string): void {
  const weakness = weaknessOf(password.trim().toLowerCase());
  if (weakness) throw refused('weak_password', `${weakness} Try a few unrelated words.`, { field });
}

export function refuseWeakPin(pin: string, field: string): void {
  const problem = weakPinProblem(pin);
  if (problem) throw refused('weak_pin', problem, { field });
}
