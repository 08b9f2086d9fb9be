import type { Feature } from '../../platform/feature';
import { migrations } from './tables';

export const ledger: Feature = { migrations };
