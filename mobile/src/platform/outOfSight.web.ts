/** A browser would otherwise lay out and paint every tab and screen, and let the keyboard into them. */
export const OUT_OF_SIGHT = { contentVisibility: 'hidden' };

/** Beneath a card, a screen loses its layout, and going back has to work all of it out again. */
export const STACK_PRESENTATION = 'transparentModal';
