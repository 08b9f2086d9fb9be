import { z } from 'zod';
import { Code, Id, Kobo } from '../../common/api';

export const ProductCategory = z.enum(['airtime', 'data', 'cable', 'electricity', 'giftcard']);
export type ProductCategory = z.infer<typeof ProductCategory>;

export const Restriction = z.enum(['night', 'social', 'weekend', 'router']);
export type Restriction = z.infer<typeof Restriction>;

export const MAX_BONUSES = 8;

/** What a plan adds to its own allowance. */
export const Bonus = z
  .object({
    use: z
      .string()
      .min(1)
      .max(40)
      .describe('`night`, `weekend`, `social`, `video` or `calls`. Any other is shown as written.'),
    allowanceMb: z.int32().positive().optional(),
    minutes: z.number().positive().max(100_000).optional(),
  })
  .refine(({ allowanceMb, minutes }) => allowanceMb ?? minutes, 'Give allowanceMb or minutes.');
export type Bonus = z.infer<typeof Bonus>;

/** The terms that a biller may leave out. So does a catalogue that an older app has kept. */
export const EXTRA_TERMS = {
  bonuses: z.array(Bonus).max(MAX_BONUSES).optional().describe('Not counted in `allowanceMb`.'),
  unlimited: z.boolean().optional().describe('Any `allowanceMb` is then its fair-use limit.'),
};

export const Product = z.object({
  id: Id,
  category: ProductCategory,
  provider: z.string(),
  providerName: z.string(),
  code: z.string(),
  name: z.string(),
  priceKobo: Kobo.nullable().describe('Null when the user chooses the amount.'),
  minKobo: Kobo,
  maxKobo: Kobo,
  active: z.boolean(),
  allowanceMb: z.int().nullable(),
  validityHours: z.int().nullable(),
  restrictions: z.array(Restriction),
  ...EXTRA_TERMS,
  speedMbps: z.int().nullish(),
  sample: z.boolean().describe('True for products that the sandbox made up.'),
});
export type Product = z.infer<typeof Product>;

export const ProductQuery = z.object({
  category: ProductCategory.optional(),
  provider: Code.toLowerCase().optional(),
});
export type ProductQuery = z.infer<typeof ProductQuery>;
