import type { Feature } from '../../navigation/feature';
import { HasItLanded } from './HasItLanded';

declare module '../../navigation/routes' {
  interface StackParams {
    AlertCheck: undefined;
  }
}

export const checkFeature: Feature = { screens: { AlertCheck: HasItLanded } };
