import type { Product, ProductCategory } from '@money-transfer/core/money/api/products';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { listProducts } from '../../services/pay/products';

export interface Provider {
  id: string;
  name: string;
  /** Cheapest first. */
  products: Product[];
}

function byProvider(products: Product[]): Provider[] {
  const names = new Map(products.map(({ provider, providerName }) => [provider, providerName]));
  return Array.from(names, ([id, name]) => ({
    id,
    name,
    products: products.filter(({ provider }) => provider === id),
  }));
}

/** The TV providers, electricity companies or gift card brands, each with what it sells. */
export const useProviders = (category: ProductCategory): UseQueryResult<Provider[]> =>
  useQuery({
    queryKey: ['bill-products', category],
    queryFn: () => listProducts(category),
    select: byProvider,
    meta: { persist: true, sameForEveryone: true },
  });

export interface CustomerCheck<Found> {
  lookup: UseQueryResult<Found>;
  /** False until the user asks, and again as soon as they change what they asked about. */
  isAsked: boolean;
  ask: () => void;
}

/** Meter and smartcard numbers have no one length, so the user says when theirs is whole. */
export function useCustomerCheck<Query extends object, Found>(
  lookUp: (query: Query) => Promise<Found>,
  query: Query | undefined,
): CustomerCheck<Found> {
  const [askedAbout, setAskedAbout] = useState<string>();
  const isAsked = !!query && JSON.stringify(query) === askedAbout;
  const lookup = useQuery({
    queryKey: ['customer-lookup', isAsked && query],
    queryFn: isAsked ? () => lookUp(query) : skipToken,
    staleTime: 'static',
    gcTime: 0,
    retry: false,
  });
  return {
    lookup,
    isAsked,
    ask: () => (isAsked ? void lookup.refetch() : setAskedAbout(JSON.stringify(query))),
  };
}
