// What a vendor's word does to an order.
import { readToken } from '@money-transfer/core/bills/tokens';
import { Code } from '@money-transfer/core/common/api';
import {
  DELIVERED,
  isFailureCode,
  PROCESSING,
  Report,
  type Order,
} from '@money-transfer/core/partners/orders';
import { z } from 'zod';
import type { Outcome } from '../vendor';

/** A part that cannot be read is dropped, so that it never hides the rest. */
const Word = z.object({
  code: z
    .string()
    .transform((code): Outcome['code'] =>
      code === DELIVERED || isFailureCode(code) ? code : PROCESSING,
    ),
  partnerRef: z
    .union([Code, z.int().transform(String)])
    .optional()
    .catch(undefined),
  delivery: Report.shape.delivery.catch(undefined),
});

const withoutBlanks = (fields: object | null | undefined): object =>
  Object.fromEntries(
    Object.entries(fields ?? {}).filter(([, value]) => value != null && value !== ''),
  );

/** The wallet may still have a delivered order as pending, and would refund it on any failure. */
export const deniesDelivery = (known: Outcome, { code }: Outcome): boolean =>
  known.code === DELIVERED && isFailureCode(code) && code !== 'reversed';

/**
 * Words may come late and in any order. A decided order never goes back to pending, only a reversal
 * undoes a delivery, and nothing follows a reversal. A delivery after any other failure is passed
 * on, for the wallet to flag.
 */
export function merged(order: Order, known: Outcome, word: Outcome): Outcome {
  const news = Word.parse(word);
  if (deniesDelivery(known, news)) return known;
  const isStale = news.code === PROCESSING || known.code === 'reversed';
  const funded = order.type === 'card_fund' ? { cardId: order.cardId } : {};
  const delivery = { ...funded, ...known.delivery, ...withoutBlanks(news.delivery) };
  return {
    code: isStale ? known.code : news.code,
    partnerRef: news.partnerRef ?? known.partnerRef,
    delivery: Object.keys(delivery).length > 0 ? delivery : undefined,
  };
}

/** False while the vendor still owes an outcome, or the thing that was bought. */
export function isFinished(order: Order, { code, delivery }: Outcome): boolean {
  if (code !== DELIVERED) return code !== PROCESSING;
  if (order.type === 'card_create') return Boolean(delivery?.card);
  if (order.type === 'giftcard') return Boolean(delivery?.giftCode);
  // Until it has a token, a vendor may say "N/A".
  const needsToken = order.type === 'electricity' && order.meterType === 'prepaid';
  return !needsToken || readToken(delivery?.token) !== undefined;
}

/** The amount is always the order's own, whatever the vendor charged for it. */
export const reportOn = (
  order: Order,
  outcome: Pick<Report, 'code' | 'partnerRef' | 'delivery'>,
): Report => ({
  id: order.id,
  code: outcome.code,
  amountKobo: order.amountKobo,
  partnerRef: outcome.partnerRef,
  delivery: outcome.code === DELIVERED ? outcome.delivery : undefined,
});
