/** A browser would otherwise lay out and paint every tab, and let the keyboard into them. */
export const INACTIVE_TAB = { contentVisibility: 'hidden' };
