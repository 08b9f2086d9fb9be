import type { RouteTable } from '../../common/route';
import { MerchantList, MerchantNaming, MerchantPairing } from './api';

export const MERCHANT_ROUTES = {
  'GET /merchants': {
    access: 'unlocked',
    summary: "The merchants that have lately tried the user's cards",
    reply: MerchantList,
  },
  'POST /merchants/names': {
    access: 'unlocked',
    summary: 'Rename a merchant',
    body: MerchantNaming,
    reply: MerchantList,
  },
  'POST /merchants/pairs': {
    access: 'unlocked',
    summary: 'Say that two descriptors are one merchant, or are not',
    body: MerchantPairing,
    reply: MerchantList,
  },
} satisfies RouteTable;
