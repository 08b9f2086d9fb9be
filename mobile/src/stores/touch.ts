// Nothing is drawn from this, so it is no zustand store.
let touchedAtMs = Date.now();

/** Only the user's own touch counts as activity: never a poll, an alert or a refresh. */
export function noteTouch(): void {
  touchedAtMs = Date.now();
}

export const lastTouchMs = (): number => touchedAtMs;

export const idleMs = (): number => Math.max(0, Date.now() - touchedAtMs);
