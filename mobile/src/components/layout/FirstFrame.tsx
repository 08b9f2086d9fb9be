import { createContext, useDeferredValue, type ReactElement, type ReactNode } from 'react';

/** True for a screen's first frame, in which `Page` answers the tap with its header alone. */
export const FirstFrameContext = createContext(false);

function FirstFrame({ children }: { children: ReactNode }): ReactElement {
  return <FirstFrameContext value={useDeferredValue(false, true)}>{children}</FirstFrameContext>;
}

/** A navigator's `screenLayout`. */
export const withFirstFrame = ({ children }: { children: ReactNode }): ReactElement => (
  <FirstFrame>{children}</FirstFrame>
);
