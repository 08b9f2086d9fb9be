import {
  allowScreenCaptureAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { useEffect, useId } from 'react';
import { Platform, type ViewStyle } from 'react-native';

const FULL_BLUR = 1;

let windowCount = 0;

/**
 * iOS blurs the app's preview. Android can only blank it by refusing all screenshots, window by
 * window. It may give a running app a new window, and the library ignores a key that it has seen.
 */
export const hideInAppSwitcher = (): Promise<void> =>
  Platform.OS === 'ios'
    ? enableAppSwitcherProtectionAsync(FULL_BLUR)
    : preventScreenCaptureAsync(`window-${++windowCount}`);

/** Blocks screenshots and recording until every component that asked has let go. */
export function useCaptureBlock(isActive: boolean = true): void {
  const key = useId();
  useEffect(() => {
    if (!isActive) return;
    void preventScreenCaptureAsync(key);
    return () => void allowScreenCaptureAsync(key);
  }, [isActive, key]);
}

/** Out of sight but still laid out, so that lists keep their scroll position. */
export const CONCEALED: ViewStyle = { opacity: 0, pointerEvents: 'none' };
