import { HOUR_MS } from '@money-transfer/core/common/time';
import { useBusiness } from '../../stores/business';
import { publicApi } from '../client/publicApi';

let fetchedAtMs = 0;

/** A failure leaves the last copy in use. The server refuses a payment that is on stale terms. */
export function refreshBusiness(maxAgeMs = HOUR_MS): void {
  if (Date.now() - fetchedAtMs < maxAgeMs) return;
  publicApi('GET /business').then(
    (business) => {
      fetchedAtMs = Date.now();
      useBusiness.setState(business);
    },
    () => undefined,
  );
}
