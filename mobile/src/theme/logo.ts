import { LIGHT } from './palette';

/** The mark: a naira sign whose two bars are on their way somewhere. `assets/mark.png` is its picture. */
export const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 64 64">
<rect width="64" height="64" rx="16" fill="${LIGHT.hero}"/>
<g fill="none" stroke-linecap="round" stroke-linejoin="round">
<path d="M12 28h34M18 36h34" stroke="${LIGHT.accent}" stroke-width="3.5"/>
<path d="M23 46V18l18 28V18" stroke="${LIGHT.onHero}" stroke-width="5"/>
</g></svg>`;
