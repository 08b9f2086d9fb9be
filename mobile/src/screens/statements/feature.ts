import type { Feature } from '../../navigation/feature';
import { Statement } from './Statement';

declare module '../../navigation/routes' {
  interface StackParams {
    Statement: { cardId: string } | undefined;
  }
}

export const statementsFeature: Feature = { screens: { Statement } };
