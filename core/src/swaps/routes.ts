import { IdParams, pageOf, PageQuery } from '../common/api';
import type { RouteTable } from '../common/route';
import { Swap, SwapRate, SwapRequest } from './api';

export const SWAP_ROUTES = {
  'GET /swaps/rates': {
    access: 'unlocked',
    summary: "What each network's airtime pays",
    reply: pageOf(SwapRate),
  },
  'POST /swaps': {
    access: 'unlocked',
    summary: 'Start an airtime swap, which fixes its rate',
    body: SwapRequest,
    reply: Swap,
  },
  'GET /swaps': {
    access: 'unlocked',
    summary: 'Airtime swaps, newest first',
    query: PageQuery,
    reply: pageOf(Swap),
  },
  'GET /swaps/:id': {
    access: 'unlocked',
    summary: 'One swap, with where to send its airtime',
    params: IdParams,
    reply: Swap,
  },
  'POST /swaps/:id/sent': {
    access: 'unlocked',
    summary: 'Say that the airtime has been sent',
    params: IdParams,
    reply: Swap,
  },
  'POST /swaps/:id/cancel': {
    access: 'unlocked',
    summary: 'Give up a swap, and be paid for what arrived',
    params: IdParams,
    reply: Swap,
  },
} satisfies RouteTable;
