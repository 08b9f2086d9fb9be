import type { Page } from '@money-transfer/core/api/common';
import type { Product, ProductCategory } from '@money-transfer/core/api/products';
import { api } from './client';

export const listProducts = async (category: ProductCategory): Promise<Product[]> =>
  (await api.get<Page<Product>>('/products', { params: { category } })).items;
