import { useDeferredValue, type ReactNode } from 'react';

/** Lets what surrounds it be drawn first. Its children follow, in work that gives way to touches. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
