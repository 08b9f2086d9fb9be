import type { Feature } from '../feature';

export const swaps: Feature = {};
