import type { Page } from '@money-transfer/core/common/api';
import type { Product, ProductCategory } from '@money-transfer/core/money/api/products';
import { api } from '../client/client';

export const listProducts = async (category: ProductCategory): Promise<Product[]> =>
  (await api.get<Page<Product>>('/products', { params: { category } })).items;
