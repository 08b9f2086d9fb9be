// A page has no say over screenshots or the browser's tab previews.
export const hideInAppSwitcher = async (): Promise<void> => {};

export function useCaptureBlock(): void {}

/** Unlike opacity, this also takes the content out of the keyboard's reach. */
export const CONCEALED = { visibility: 'hidden', opacity: 0 };
