import type { Feature } from '../../navigation/feature';

export const alertsFeature: Feature = {};
