import { Done } from '../common/api';
import type { RouteTable } from '../common/route';
import {
  ClosingCheck,
  ClosingRequest,
  PasswordChange,
  PendingReset,
  PinChange,
  PinParams,
  RecoveryToken,
  RecoveryRequest,
  RecoveryStart,
} from './api/account';
import {
  BiometricEnrolment,
  BiometricUnlockRequest,
  Challenge,
  PinsRequest,
  PinUnlockRequest,
  SessionRequest,
  SessionStart,
  SignInRequest,
  SignUpRequest,
  Tokens,
  Unlocked,
  Verified,
  VerifyRequest,
} from './api/auth';
import { FreezeRequest, SecurityActivity } from './api/security';

export const AUTH_ROUTES = {
  'POST /auth/signup': {
    access: 'public',
    summary: 'Start a sign-up, and send its SMS code',
    body: SignUpRequest,
    reply: Challenge,
  },
  'POST /auth/signin': {
    access: 'public',
    summary: 'Check the password, and send an SMS code',
    body: SignInRequest,
    reply: Challenge,
  },
  'POST /auth/resend': {
    access: 'public',
    summary: 'Send a new code, after 60 seconds',
    body: Challenge,
    reply: Challenge,
  },
  'POST /auth/verify': {
    access: 'public',
    summary: 'Trade the code for a locked session',
    body: SessionStart,
    reply: Verified,
  },
  'POST /auth/pins': {
    access: 'public',
    summary: 'Set both PINs, or confirm them on a new device',
    body: PinsRequest,
    reply: Tokens,
  },
  'POST /auth/unlock': {
    access: 'public',
    summary: 'Unlock with the sign-in PIN',
    body: PinUnlockRequest,
    reply: Unlocked,
    keyless: true,
  },
  'POST /auth/unlock/biometric': {
    access: 'public',
    summary: "Unlock with the device's secret",
    body: BiometricUnlockRequest,
    reply: Unlocked,
    keyless: true,
  },
  'POST /auth/refresh': {
    access: 'public',
    summary: 'Renew the tokens of an unlocked device',
    body: SessionRequest,
    reply: Tokens,
    keyless: true,
  },
  'POST /auth/lock': {
    access: 'public',
    summary: 'Lock the device',
    body: SessionRequest,
    reply: Done,
    keyless: true,
  },
  'POST /auth/signout': {
    access: 'public',
    summary: 'Sign the device out',
    body: SessionRequest,
    reply: Done,
    keyless: true,
  },
  'PUT /devices/current/biometrics': {
    access: 'unlocked',
    summary: 'Turn biometrics on',
    reply: BiometricEnrolment,
  },
  'DELETE /devices/current/biometrics': {
    access: 'unlocked',
    summary: 'Turn biometrics off',
    reply: Done,
  },
} satisfies RouteTable;

export const ACCOUNT_ROUTES = {
  'PUT /account/pins/:name': {
    access: 'unlocked',
    summary: 'Change a PIN',
    params: PinParams,
    body: PinChange,
    reply: Done,
  },
  'PUT /account/password': {
    access: 'unlocked',
    summary: 'Change the password',
    body: PasswordChange,
    reply: Done,
  },
  'GET /account/closing': {
    access: 'unlocked',
    summary: 'What stands in the way of closing',
    reply: ClosingCheck,
  },
  'POST /account/close': {
    access: 'unlocked',
    summary: 'Close the account for good',
    body: ClosingRequest,
    reply: Done,
  },
  'GET /account/security': {
    access: 'unlocked',
    summary: 'This device, and recent sign-ins and changes',
    reply: SecurityActivity,
  },
  'POST /account/freeze': {
    access: 'unlocked',
    summary: 'Freeze the wallet and its cards, and sign every device out',
    reply: Done,
  },
  'POST /auth/freeze': {
    access: 'public',
    summary: 'Freeze the wallet and its cards with the password alone, after a lost phone',
    description: 'Every device is signed out. A full sign-in with both PINs lifts the freeze.',
    body: FreezeRequest,
    reply: Done,
  },
  'POST /auth/recovery': {
    access: 'public',
    summary: 'Send an SMS code for a reset',
    body: RecoveryStart,
    reply: Challenge,
  },
  'POST /auth/recovery/verify': {
    access: 'public',
    summary: 'Trade the code for a recovery token',
    body: VerifyRequest,
    reply: RecoveryToken,
  },
  'POST /auth/recovery/reset': {
    access: 'public',
    summary: 'Reset what was forgotten',
    body: RecoveryRequest,
    reply: PendingReset,
  },
  'POST /auth/recovery/pending': {
    access: 'public',
    summary: 'The reset of both PINs that is waiting',
    body: SessionRequest,
    reply: PendingReset,
    keyless: true,
  },
  'POST /auth/recovery/cancel': {
    access: 'public',
    summary: 'Cancel the waiting reset',
    body: SessionRequest,
    reply: Done,
  },
} satisfies RouteTable;
