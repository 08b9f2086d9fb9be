// What the app and the web page both say about freezing a wallet.

export const WHAT_FREEZING_DOES =
  'Freezing stops your wallet and its cards, and signs every phone out. Money sent to you still arrives.';

export const AFTER_FREEZING = [
  'Ask your network to block the SIM, and to give you a new one with the same number.',
  'Sign in with your password, the SMS code and both PINs. That lifts the freeze.',
  'If you cannot get the number back, or forgot a PIN, contact support.',
];

export const FROZEN_NOTICE =
  'Your wallet is frozen. To lift the freeze, sign in and enter both PINs.';
