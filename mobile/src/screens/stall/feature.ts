import type { Feature } from '../../navigation/feature';
import { AssistantLinks } from './AssistantLinks';
import { PaySign } from './PaySign';
import { StallTools } from './StallTools';
import { TradingDay } from './TradingDay';

declare module '../../navigation/routes' {
  interface StackParams {
    TradingDay: { day: string } | undefined;
    AssistantLinks: undefined;
    PaySign: undefined;
  }
}

export const stallFeature: Feature = {
  screens: { TradingDay, AssistantLinks, PaySign },
  CheckSection: StallTools,
};
