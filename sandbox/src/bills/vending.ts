import { naira } from '@money-transfer/core/money/naira';
import { DELIVERED } from '@money-transfer/core/partners/orders';
import { SECOND_MS } from '@money-transfer/core/common/time';
import type { Fulfiller, Outcome } from '../orders/book';
import { numberFrom } from '../people';

/** The last four digits of a number choose one of the things that real billers do. */
export const ENDINGS = { unknown: '0000', nameless: '9901', keyChange: '9902', lateToken: '9903' };

const TARIFF_KOBO_PER_KWH = naira(60);
const LATE_TOKEN_MS = 20 * SECOND_MS;

/** Groups of four digits, always the same for the same seed. */
const digitGroups = (seed: string, count: number): string[] =>
  Array.from({ length: count }, (_, place) =>
    String(numberFrom(`${place}/${seed}`, 10_000)).padStart(4, '0'),
  );

export const vendElectricity: Fulfiller<'electricity'> = (order) => {
  const { id, amountKobo, meterType, meterNumber } = order;
  if (meterType === 'postpaid') return { code: DELIVERED, delivery: { token: 'N/A' } };

  const token = (name: string, separator: string): string =>
    digitGroups(`${name}/${id}`, 5).join(separator);
  const units = Math.floor((amountKobo * 10) / TARIFF_KOBO_PER_KWH) / 10;
  const vended: Outcome = {
    code: DELIVERED,
    delivery: meterNumber.endsWith(ENDINGS.keyChange)
      ? {
          token: token('credit', ''),
          keyChangeTokens: [`KCT1: ${token('first', ' ')}`, `KCT2: ${token('second', ' ')}`],
          bonusToken: token('bonus', '-'),
          units,
        }
      : {
          token: `Token : ${token('credit', '-')}`,
          keyChangeTokens: ['N/A', 'N/A'],
          units: `${units} kWh`,
        },
  };
  return meterNumber.endsWith(ENDINGS.lateToken)
    ? { code: DELIVERED, later: { afterMs: LATE_TOKEN_MS, outcome: vended } }
    : vended;
};

export const issueGiftCard: Fulfiller<'giftcard'> = ({ id }) => ({
  code: DELIVERED,
  delivery: {
    giftCode: ['SAMPLE', ...digitGroups(`code/${id}`, 3)].join('-'),
    giftPin: digitGroups(`pin/${id}`, 2).join(''),
  },
});
