import { z } from 'zod';
import { AmountKobo, Code } from '../common/api';
import { EXTRA_TERMS, ProductCategory, Restriction } from '../money/api/products';
import { PartnerText } from './common';

export const Offer = z.object({
  category: ProductCategory,
  provider: Code,
  providerName: PartnerText,
  code: Code.describe('Unique across the catalogue, and stable when the price changes.'),
  name: PartnerText,
  priceKobo: AmountKobo.nullable(),
  allowanceMb: z.int32().positive().optional(),
  validityHours: z.int32().positive().optional(),
  restrictions: z.array(Restriction).optional(),
  ...EXTRA_TERMS,
  speedMbps: z.int32().positive().optional().describe('Where the plan is sold at a set speed.'),
  sample: z.boolean().optional(),
});
export type Offer = z.infer<typeof Offer>;

/** The biller's `GET /catalogue`: everything on sale now. What is missing is withdrawn. */
export const Catalogue = z.object({ offers: z.array(Offer).max(20_000) });

/** Tells us to fetch the catalogue again. */
export const CatalogueNotice = z.object({ type: z.literal('catalogue_changed') });
