import { useEffect } from 'react';
import { useOnline } from '../../hooks/common/useOnline';
import { goTo, navigationRef } from '../../navigation/routes';
import { findUnansweredAttempt } from '../../services/pay/unansweredPayments';
import { useCheckoutStore } from '../../stores/checkout';

/** After an unlock or a reconnection, opens the Result of a payment that never got its answer. */
export function PaymentRecovery(): null {
  const online = useOnline();
  useEffect(() => {
    if (!online) return;
    void findUnansweredAttempt().then((attempt) => {
      const isPaying = useCheckoutStore.getState().checkout !== null;
      const isWatching = navigationRef.getRootState()?.routes.some(({ name }) => name === 'Result');
      if (attempt && !isPaying && !isWatching) goTo('Result', { attempt });
    });
  }, [online]);
  return null;
}
