import type { Feature } from '../../navigation/feature';

export const settingsFeature: Feature = {};
