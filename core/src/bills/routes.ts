import type { RouteTable } from '../common/route';
import { CableLookup, CableLookupQuery, MeterLookup, MeterLookupQuery } from './api';

export const BILL_ROUTES = {
  'GET /lookups/cable': {
    access: 'unlocked',
    summary: "Find a smartcard's customer and current bouquet",
    query: CableLookupQuery,
    reply: CableLookup,
  },
  'GET /lookups/meter': {
    access: 'unlocked',
    summary: "Find a meter's customer",
    query: MeterLookupQuery,
    reply: MeterLookup,
  },
} satisfies RouteTable;
