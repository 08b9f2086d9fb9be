/** What an operator can switch off. */
export const PRODUCT_LINES = [
  'transfer',
  'airtime',
  'data',
  'cable',
  'electricity',
  'swap',
  'giftcard',
  'cards',
] as const;
export type ProductLine = (typeof PRODUCT_LINES)[number];
