import type { Product } from '@money-transfer/core/money/api/products';

export type ProductRow = Omit<Product, 'minKobo' | 'maxKobo'>;

declare module '../../platform/db/tables' {
  interface Tables {
    products: ProductRow;
  }
}

export const migrations = {
  '016-catalogue': `
    CREATE TABLE products (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      code text NOT NULL UNIQUE,
      category text NOT NULL,
      provider text NOT NULL,
      provider_name text NOT NULL,
      name text NOT NULL,
      price_kobo bigint,
      allowance_mb int,
      validity_hours int,
      restrictions text[] NOT NULL,
      sample boolean NOT NULL,
      active boolean NOT NULL
    );
    CREATE INDEX products_on_sale ON products (category, provider) WHERE active;`,
  '270-plan-terms': `
    ALTER TABLE products
      ADD COLUMN bonuses jsonb NOT NULL DEFAULT '[]',
      ADD COLUMN unlimited boolean NOT NULL DEFAULT false,
      ADD COLUMN speed_mbps int;`,
};
