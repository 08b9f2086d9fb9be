import type { PinName } from '@money-transfer/core/people/api/account';
import type { Feature } from '../../navigation/feature';
import { PendingResetWarning } from '../auth/PendingResetWarning';
import { AccountClosing } from './AccountClosing';
import { LastTransfer } from './LastTransfer';
import { ForgottenSecret } from './ForgottenSecret';
import { NewPassword } from './NewPassword';
import { PinReplacement } from './PinReplacement';
import { Profile } from './Profile';
import { Settings } from './Settings';

declare module '../../navigation/routes' {
  interface StackParams {
    Profile: undefined;
    PinReplacement: { name: PinName };
    NewPassword: undefined;
    ForgottenSecret: { name: PinName } | undefined;
    AccountClosing: undefined;
    LastTransfer: undefined;
  }
}

export const settingsFeature: Feature = {
  screens: { Profile, PinReplacement, NewPassword, ForgottenSecret, AccountClosing, LastTransfer },
  tabs: { Settings },
  HomeSection: PendingResetWarning,
};
