import { Platform } from 'react-native';

export const SYSTEM_PROMPT_GRACE_MS = 60_000;

let openPrompts = 0;

/**
 * Wraps a call that opens the contacts picker, or a permission or biometric prompt. Android reports
 * these as `background` although the user has not left, so they do not lock the app for a minute.
 * Never wrap what leads to another app, such as sharing or the dialler.
 */
export async function leaveForSystemPrompt<Result>(open: () => Promise<Result>): Promise<Result> {
  openPrompts += 1;
  try {
    return await open();
  } finally {
    openPrompts -= 1;
  }
}

export const isBehindSystemPrompt = (): boolean => Platform.OS === 'android' && openPrompts > 0;
