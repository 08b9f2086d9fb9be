import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { isBehindSystemPrompt, SYSTEM_PROMPT_GRACE_MS } from '../../platform/systemPrompt';
import { lockApp } from '../../services/auth/lock';

/** Locks the app when the user leaves it. Says whether the app is in front right now. */
export function useAutoLock(): boolean {
  const [isInFront, setIsInFront] = useState(AppState.currentState !== 'background');

  useEffect(() => {
    let graceEndsAtMs = Infinity;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') {
        if (isBehindSystemPrompt()) graceEndsAtMs = Date.now() + SYSTEM_PROMPT_GRACE_MS;
        else lockApp();
      }
      // Android pauses timers in the background, so the grace is judged on return.
      if (state === 'active') {
        if (Date.now() > graceEndsAtMs) lockApp();
        graceEndsAtMs = Infinity;
      }
      setIsInFront(state === 'active');
    });
    return () => subscription.remove();
  }, []);

  return isInFront;
}
