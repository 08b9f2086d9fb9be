import type { Feature } from '../feature';

export const support: Feature = {};
