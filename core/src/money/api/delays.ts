import { z } from 'zod';
import { NetworkId } from '../../common/api';
import { PURCHASES, type PaymentType } from './payments';

export const Delay = z.object({
  type: z.enum(Object.keys(PURCHASES) as PaymentType[]),
  network: NetworkId.nullable().describe('For airtime and data.'),
  minutes: z.int().describe('About how long a payment made now would wait to be sent.'),
  refused: z.boolean().describe('The wait is so long that no payment is taken.'),
});
export type Delay = z.infer<typeof Delay>;
