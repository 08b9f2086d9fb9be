import { z } from 'zod';
import {
  readEmail,
  readFirstName,
  readLastName,
  readNewPassword,
  readPassword,
  readSmsCode,
} from '../../common/fields';
import { Id, Phone, Pin, Token, typed } from '../../common/api';
import { Overview } from '../../money/api/overview';
import { readDeviceName } from '../devices';

export const SignUpRequest = z.object({
  phone: Phone,
  firstName: typed(readFirstName),
  lastName: typed(readLastName),
  email: typed(readEmail),
  password: typed(readNewPassword),
});
export type SignUpRequest = z.infer<typeof SignUpRequest>;

export const SignInRequest = z.object({
  phone: Phone,
  password: typed(readPassword),
  deviceToken: Token.optional().describe('From an earlier `/auth/verify` on this device.'),
});
export type SignInRequest = z.infer<typeof SignInRequest>;

export const Challenge = z.object({ challengeId: Id });
export type Challenge = z.infer<typeof Challenge>;

export const VerifyRequest = Challenge.extend({ code: typed(readSmsCode) });
export type VerifyRequest = z.infer<typeof VerifyRequest>;

export const SessionStart = VerifyRequest.extend({
  deviceName: typed(readDeviceName)
    .optional()
    .describe('Such as its model, for security activity.'),
});
export type SessionStart = z.infer<typeof SessionStart>;

export const Verified = z.object({
  refreshToken: z.string(),
  deviceToken: z.string().describe("The device's identity. Keep it after signing out."),
  next: z.enum(['set_pins', 'confirm_pins', 'unlock']),
});
export type Verified = z.infer<typeof Verified>;

export const SessionRequest = z.object({ refreshToken: Token });

export const PinsRequest = SessionRequest.extend({ signInPin: Pin, transactionPin: Pin });
export type PinsRequest = z.infer<typeof PinsRequest>;

const UnlockRequest = SessionRequest.extend({
  withOverview: z.boolean().optional().describe('Saves the round trip to `/overview`.'),
});
export const PinUnlockRequest = UnlockRequest.extend({ pin: Pin });
export const BiometricUnlockRequest = UnlockRequest.extend({ biometricSecret: Token });

export const Tokens = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  feedToken: z.string().describe('Opens the alert feed and nothing else. It survives the lock.'),
});
export type Tokens = z.infer<typeof Tokens>;

export const Unlocked = Tokens.extend({ overview: Overview.optional() });
export type Unlocked = z.infer<typeof Unlocked>;

export const BiometricEnrolment = z.object({ biometricSecret: z.string() });
export type BiometricEnrolment = z.infer<typeof BiometricEnrolment>;
