import type { Feature } from '../../platform/feature';
import { migrations } from './tables';

export const flags: Feature = { migrations };
