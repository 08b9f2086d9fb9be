import { z } from 'zod';
import { Code, Id, Kobo } from '../../common/api';

export const ProductCategory = z.enum(['airtime', 'data', 'cable', 'electricity', 'giftcard']);
export type ProductCategory = z.infer<typeof ProductCategory>;

export const Restriction = z.enum(['night', 'social', 'weekend']);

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
  sample: z.boolean().describe('True for products that the sandbox made up.'),
});
export type Product = z.infer<typeof Product>;

export const ProductQuery = z.object({
  category: ProductCategory.optional(),
  provider: Code.toLowerCase().optional(),
});
export type ProductQuery = z.infer<typeof ProductQuery>;
