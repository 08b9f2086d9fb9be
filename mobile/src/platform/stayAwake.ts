import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

/**
 * Keeps the screen on. Pass false while the app is away: a browser drops the hold then, and Android
 * may bring the app back in a new window, so it has to be taken again.
 */
export function useStayAwake(isActive: boolean = true): void {
  const tag = useId();
  useEffect(() => {
    if (!isActive) return;
    // A browser that is saving its battery refuses.
    const held = activateKeepAwakeAsync(tag).catch(() => undefined);
    return () => void held.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
  }, [isActive, tag]);
}
