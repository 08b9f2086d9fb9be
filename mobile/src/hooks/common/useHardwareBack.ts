import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes over Android's back button for as long as there is a handler. */
export function useHardwareBack(onBack: (() => void) | null | undefined): void {
  const handle = useEffectEvent(() => {
    onBack?.();
    return true;
  });
  const isActive = !!onBack && Platform.OS === 'android';
  useEffect(() => {
    if (!isActive) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handle());
    return () => subscription.remove();
  }, [isActive]);
}
