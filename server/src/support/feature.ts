import type { Feature } from '../feature';
import { migrations } from './tables';

export const support: Feature = { migrations };
