import type { Product, ProductCategory } from '@money-transfer/core/money/api/products';
import { api } from '../client/client';

export const listProducts = async (category: ProductCategory): Promise<Product[]> =>
  (await api('GET /products', { query: { category } })).items;
