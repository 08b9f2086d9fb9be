import type { Feature } from '../feature';

export const bills: Feature = {};
