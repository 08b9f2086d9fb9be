import { MINUTE_MS, SECOND_MS } from '@money-transfer/core/common/time';
import { IDLE_LOCK_MS } from '@money-transfer/core/people/idle';
import { useEffect } from 'react';
import { lockApp } from '../../services/auth/lock';
import { reportActivity } from '../../services/auth/activity';
import { useSessionStore } from '../../stores/session';
import { idleMs, lastTouchMs, noteTouch } from '../../stores/touch';

const CHECK_EVERY_MS = 10 * SECOND_MS;
const REPORT_AFTER_MS = 5 * MINUTE_MS;

/** Locks an app that nobody is touching, offline too, and keeps one open that somebody is. */
export function useIdleLock(): void {
  const isUnlocked = useSessionStore(({ phase }) => phase === 'unlocked');

  useEffect(() => {
    if (!isUnlocked) return;
    // A face unlocks it with no touch at all.
    noteTouch();
    let reportedMs = lastTouchMs();
    const timer = setInterval(() => {
      if (idleMs() >= IDLE_LOCK_MS) return lockApp();
      // Reading and typing make no requests, and the server keeps an idle lock of its own.
      if (lastTouchMs() === reportedMs || Date.now() - reportedMs < REPORT_AFTER_MS) return;
      reportedMs = lastTouchMs();
      reportActivity();
    }, CHECK_EVERY_MS);
    return () => clearInterval(timer);
  }, [isUnlocked]);
}
