import { z } from 'zod';
import { readNewPassword, readPassword } from '../../common/fields';
import { Kobo, Moment, Phone, Pin, Token, typed } from '../../common/api';

export const PinName = z.enum(['signInPin', 'transactionPin']);
export type PinName = z.infer<typeof PinName>;

export const PinParams = z.object({ name: PinName });

export const PinChange = z.object({ currentPin: Pin, newPin: Pin });
export type PinChange = z.infer<typeof PinChange>;

export const PasswordChange = z.object({
  currentPassword: typed(readPassword),
  newPassword: typed(readNewPassword),
});
export type PasswordChange = z.infer<typeof PasswordChange>;

export const RecoveryStart = z.object({ phone: Phone });

export const Forgotten = z.enum(['password', 'signInPin', 'transactionPin', 'bothPins']);
export type Forgotten = z.infer<typeof Forgotten>;

export const RecoveryToken = z.object({
  recoveryToken: Token.describe('Proof of the SMS code. It lasts ten minutes, or until a reset.'),
});
export type RecoveryToken = z.infer<typeof RecoveryToken>;

export const RecoveryRequest = RecoveryToken.extend({
  forgotten: Forgotten.describe('What this names is given new. The rest must be right.'),
  password: typed(readNewPassword),
  signInPin: Pin,
  transactionPin: Pin,
  refreshToken: Token.optional().describe('Keeps this device signed in when the others are not.'),
});
export type RecoveryRequest = z.infer<typeof RecoveryRequest>;

export const PendingReset = z.object({
  effectiveAt: Moment.nullable().describe('When both PINs will change. Null if nothing waits.'),
});
export type PendingReset = z.infer<typeof PendingReset>;

export const ClosingCheck = z.object({
  blockers: z.array(z.string()).describe('What the user must do first. Empty when it can close.'),
  remainderKobo: Kobo.optional().describe(
    'When only the balance is in the way: what a transfer with `closesAccount` must send.',
  ),
  charges: z
    .object({ feeKobo: Kobo, stampDutyKobo: Kobo.optional() })
    .optional()
    .describe('What comes out of the remainder. `feeKobo` includes any stamp duty.'),
});
export type ClosingCheck = z.infer<typeof ClosingCheck>;

export const ClosingRequest = z.object({ pin: Pin.describe('The transaction PIN.') });
