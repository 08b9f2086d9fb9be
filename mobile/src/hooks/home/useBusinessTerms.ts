import type { ProductLine } from '@money-transfer/core/business/products';
import { amountRule, isOnSale, type AmountName } from '@money-transfer/core/business/terms';
import type { AmountRule } from '@money-transfer/core/money/limits';
import { useEffect } from 'react';
import { refreshBusiness } from '../../services/home/business';
import { useBusiness } from '../../stores/business';
import { useOnline } from '../common/useOnline';

/** Asks at launch, and when the app or its connection comes back. */
export function useFreshBusiness(isInFront: boolean): void {
  const online = useOnline();
  useEffect(() => {
    if (isInFront && online) refreshBusiness();
  }, [isInFront, online]);
}

export const useAmountRule = (name: AmountName): AmountRule => amountRule(useBusiness(), name);

export const useIsOnSale = (line: ProductLine): boolean =>
  useBusiness((business) => isOnSale(business, line));

/** The top-up screens whose product is on sale. */
export function useTopUpScreens(): ('Airtime' | 'Data')[] {
  const isSold = { Airtime: useIsOnSale('airtime'), Data: useIsOnSale('data') };
  return (['Airtime', 'Data'] as const).filter((screen) => isSold[screen]);
}
