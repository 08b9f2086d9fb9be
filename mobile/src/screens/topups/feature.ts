import type { Feature } from '../../navigation/feature';

export const topupsFeature: Feature = {};
