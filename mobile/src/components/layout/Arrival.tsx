import { createContext, useDeferredValue, type ReactElement, type ReactNode } from 'react';

/** True for a screen's first frame, in which `Page` answers the tap with its header alone. */
export const ArrivingContext = createContext(false);

function Arrival({ children }: { children: ReactNode }): ReactElement {
  return <ArrivingContext value={useDeferredValue(false, true)}>{children}</ArrivingContext>;
}

/** A navigator's `screenLayout`. */
export const withArrival = ({ children }: { children: ReactNode }): ReactElement => (
  <Arrival>{children}</Arrival>
);
