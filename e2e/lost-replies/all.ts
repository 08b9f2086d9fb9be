import type { RouteName } from '@money-transfer/core/routes';
import { ACCOUNT_CASES, FIRST_CASES } from './account';
import { CARD_CASES } from './cards';
import type { Cases } from './case';
import { HANDOVER_CASES } from './handovers';
import { MERCHANT_CASES } from './merchants';
import { ROUTINE_CASES } from './routines';
import { STALL_CASES } from './stall';
import { SECURITY_CASES } from './security';
import { TOP_UP_CASES } from './top-ups';
import { WALLET_CASES } from './wallet';

export const CASES: Cases = {
  ...FIRST_CASES,
  ...MERCHANT_CASES,
  ...CARD_CASES,
  ...TOP_UP_CASES,
  ...ROUTINE_CASES,
  ...WALLET_CASES,
  ...HANDOVER_CASES,
  ...STALL_CASES,
  ...SECURITY_CASES,
  ...ACCOUNT_CASES,
};

const ONLY_READS = 'It changes nothing that the user sees, and is asked again.';
const NO_BIOMETRICS = 'A browser has no biometrics, so BiometricsRow.test.tsx loses this reply.';
const BACKGROUND = 'No screen waits for it, and the next unlock sends it again.';

/** Why a route other than GET has no case. */
export const WITHOUT_CASE: Partial<Record<RouteName, string>> = {
  'POST /requests/outcome': ONLY_READS,
  'POST /auth/recovery/pending': ONLY_READS,
  'POST /top-ups/quote': ONLY_READS,
  'POST /top-ups/recheck/:id': 'Asking the biller twice is harmless, and the screen can ask again.',
  'POST /alerts/check': ONLY_READS,
  'POST /cards/:id/reveal': ONLY_READS,
  'POST /wallet/identity':
    'It needs a wallet with no account, so identity.spec.ts loses this reply.',
  'POST /shop': 'The app says that shop mode did not start, and starting it again is harmless.',
  'POST /shop/watch': ONLY_READS,
  'POST /counter/watch': ONLY_READS,
  'POST /counter/handover':
    'The app never calls it. The assistant’s page follows the outcome live.',
  'POST /auth/refresh': 'The last token stays good until the next is used.',
  'POST /auth/unlock': 'With no answer it is an offline unlock, which the lock’s tests cover.',
  'POST /auth/unlock/biometric': 'A browser has no biometrics, and unlocking twice is harmless.',
  'PUT /devices/current/biometrics': NO_BIOMETRICS,
  'DELETE /devices/current/biometrics': NO_BIOMETRICS,
  'PUT /devices/current/push-token': BACKGROUND,
  'DELETE /devices/current/push-token': BACKGROUND,
  'POST /alerts/acknowledgements': 'The app does not read its reply.',
};
