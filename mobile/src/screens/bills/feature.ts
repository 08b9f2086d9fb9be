import type { Feature } from '../../navigation/feature';
import { goTo } from '../../navigation/routes';
import { AirtimeSwap } from './AirtimeSwap';
import { TvRenewal } from './TvRenewal';
import { GiftBrands } from './GiftBrands';
import { GiftDenominations } from './GiftDenominations';
import { MeterPayment } from './MeterPayment';
import { SwapLink } from './SwapLink';
import { SwapStatus } from './SwapStatus';

declare module '../../navigation/routes' {
  interface StackParams {
    TvRenewal: undefined;
    MeterPayment: undefined;
    GiftBrands: undefined;
    GiftDenominations: { brandId: string };
    AirtimeSwap: undefined;
    SwapStatus: { swapId: string };
  }
}

export const billsFeature: Feature = {
  screens: { TvRenewal, MeterPayment, GiftBrands, GiftDenominations, AirtimeSwap, SwapStatus },
  tiles: {
    TV: () => goTo('TvRenewal'),
    Electricity: () => goTo('MeterPayment'),
    Swap: () => goTo('AirtimeSwap'),
    'Gift cards': () => goTo('GiftBrands'),
  },
  ReceiptSection: SwapLink,
};
