// A banner, a notification, a waiting check and shop mode may each hear of the same credit.
import { playSound } from '../../platform/sound';

const REMEMBERED = 200;

let sounded: string[] = [];

/** True for the first caller only, who then makes the sound, or has the system make it. */
export function claimCreditSound(transactionId: string): boolean {
  if (sounded.includes(transactionId)) return false;
  sounded = [...sounded.slice(1 - REMEMBERED), transactionId];
  return true;
}

/** Plays the money-in sound, unless this credit has had it. */
export function soundCredit(transactionId: string, evenOnSilent: boolean = false): void {
  // The screen says the same, so a sound that fails is no error.
  if (claimCreditSound(transactionId)) playSound('moneyIn', evenOnSilent).catch(() => undefined);
}
