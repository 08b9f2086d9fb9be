import type { PinName } from '@money-transfer/core/people/api/account';
import type { Feature } from '../../navigation/feature';
import { AccountClosing } from './AccountClosing';
import { LastTransfer } from './LastTransfer';
import { ForgottenSecret } from './ForgottenSecret';
import { HomeWarnings } from './HomeWarnings';
import { NewPassword } from './NewPassword';
import { OwnLimits } from './OwnLimits';
import { PinReplacement } from './PinReplacement';
import { Profile } from './Profile';
import { SecurityLog } from './SecurityLog';
import { Settings } from './Settings';

declare module '../../navigation/routes' {
  interface StackParams {
    Profile: undefined;
    PinReplacement: { name: PinName };
    NewPassword: undefined;
    ForgottenSecret: { name: PinName } | undefined;
    OwnLimits: undefined;
    SecurityLog: undefined;
    AccountClosing: undefined;
    LastTransfer: undefined;
  }
}

export const settingsFeature: Feature = {
  screens: {
    Profile,
    PinReplacement,
    NewPassword,
    ForgottenSecret,
    OwnLimits,
    SecurityLog,
    AccountClosing,
    LastTransfer,
  },
  tabs: { Settings },
  HomeSection: HomeWarnings,
};
