import { z } from 'zod';
import { Kobo } from '../common/api';
import type { RouteTable } from '../common/route';
import { PRODUCT_LINES } from './products';

const Range = z.object({ minKobo: Kobo, maxKobo: Kobo });

export const Business = z.object({
  name: z.string(),
  support: z.object({ phone: z.string().nullable(), email: z.string().nullable() }),
  onSale: z.array(z.enum(PRODUCT_LINES)),
  fees: z.object({
    transfer: z
      .array(z.object({ upToKobo: Kobo.nullable(), feeKobo: Kobo }))
      .describe('The first band that the amount does not pass. The last has no top.'),
    cardCreationKobo: Kobo,
    stampDuty: z
      .object({ fromKobo: Kobo, amountKobo: Kobo })
      .nullable()
      .describe("On a transfer of at least `fromKobo`. It is part of the transfer's `feeKobo`."),
  }),
  limits: z.object({
    dailyMaxKobo: Kobo,
    payment: Range,
    transfer: Range,
    airtime: Range,
    electricity: Range,
    cardFunding: Range,
    swap: Range,
  }),
});
export type Business = z.infer<typeof Business>;

export const BUSINESS_ROUTES = {
  'GET /business': {
    access: 'public',
    summary: "The operator's name, contacts, fees and limits, and what is on sale",
    reply: Business,
  },
} satisfies RouteTable;
