import { readToken } from '@money-transfer/core/bills/tokens';
import type { Report } from '@money-transfer/core/partners/orders';
import type { Delivery } from '../../money/payment-kind';

type Vended = NonNullable<Report['delivery']>;

function readUnits(units: Vended['units']): string | undefined {
  const count = String(units ?? '').match(/\d[\d,]*(\.\d+)?/)?.[0];
  return count && `${count} kWh`;
}

/** A prepaid purchase's tokens as bare digits, or undefined while its credit token is missing. */
export function readVending(vended: Vended): Delivery | undefined {
  const token = readToken(vended.token);
  if (!token) return undefined;
  const keyChangeTokens = (vended.keyChangeTokens ?? []).flatMap((text) => readToken(text) ?? []);
  return {
    detail: { units: readUnits(vended.units) },
    voucher: {
      token,
      keyChangeTokens: keyChangeTokens.length > 0 ? keyChangeTokens : undefined,
      bonusToken: readToken(vended.bonusToken),
    },
  };
}
