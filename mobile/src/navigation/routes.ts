import type { Transaction } from '@money-transfer/core/money/api/transactions';
import {
  CommonActions,
  createNavigationContainerRef,
  StackActions,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { PaymentAttempt } from '../services/pay/payments';

export type TabName = 'Home' | 'Cards' | 'Send' | 'History' | 'Settings';
export type TabParams = Record<TabName, undefined>;

/** Each feature adds its screens to this with `declare module`. */
export interface StackParams {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  FundWallet: undefined;
  Result: { attempt: PaymentAttempt; accepted?: Transaction[] };
  /** `preview` is shown until the full record arrives, and offline. */
  Receipt: { id: string; preview?: Transaction };
}

export type Routes = { [Name in keyof StackParams]: StackParams[Name] };
export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

type Destination = {
  [Name in keyof Routes]: undefined extends Routes[Name]
    ? [name: Name, params?: Routes[Name]]
    : [name: Name, params: Routes[Name]];
}[keyof Routes];

export const navigationRef = createNavigationContainerRef<Routes>();

/** Opens a screen on top of the present one, or gives new params to it if it is the same. */
export function goTo(...[name, params]: Destination): void {
  navigationRef.dispatch(CommonActions.navigate(name, params));
}

/** Closes every screen above the tabs, and shows one of them. */
export function goToTab(screen: TabName): void {
  navigationRef.dispatch(StackActions.popTo('Tabs', { screen }));
}
