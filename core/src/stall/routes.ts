import { Done, IdParams, pageOf } from '../common/api';
import type { RouteTable } from '../common/route';
import {
  AssistantLink,
  CounterMark,
  CounterNews,
  CounterWatch,
  DayQuery,
  DayTotals,
  NewLink,
  NewLinkRequest,
  ShopNews,
  ShopSession,
  ShopWatch,
  SummarySetting,
} from './api';

export const STALL_ROUTES = {
  'POST /shop': {
    access: 'unlocked',
    summary: 'Start shop mode on this device',
    description: 'Lock the device next. Until it unlocks, no push or SMS states the balance.',
    reply: ShopSession,
    keyless: true,
  },
  'POST /shop/watch': {
    access: 'public',
    summary: 'Wait for money in, behind the lock',
    body: ShopWatch,
    reply: ShopNews,
    keyless: true,
  },
  'GET /assistant-links': {
    access: 'unlocked',
    summary: 'The assistants’ links that still work',
    reply: pageOf(AssistantLink),
  },
  'POST /assistant-links': {
    access: 'unlocked',
    summary: 'Make a private page of today’s money in',
    body: NewLinkRequest,
    reply: NewLink,
  },
  'DELETE /assistant-links/:id': {
    access: 'unlocked',
    summary: 'Revoke a link',
    params: IdParams,
    reply: Done,
  },
  'POST /counter/watch': {
    access: 'public',
    summary: 'Today’s money in, for the holder of an assistant’s link',
    body: CounterWatch,
    reply: CounterNews,
    keyless: true,
  },
  'POST /counter/handover': {
    access: 'public',
    summary: 'Mark one of today’s credits as handed over, or undo that at once',
    body: CounterMark,
    reply: Done,
    keyless: true,
  },
  'GET /day': {
    access: 'unlocked',
    summary: 'A day’s totals in and out, and what has not been handed over',
    query: DayQuery,
    reply: DayTotals,
  },
  'GET /day/summary': {
    access: 'unlocked',
    summary: 'When the evening summary comes',
    reply: SummarySetting,
  },
  'PUT /day/summary': {
    access: 'unlocked',
    summary: 'Choose the evening summary’s hour, or switch it off',
    body: SummarySetting,
    reply: SummarySetting,
  },
} satisfies RouteTable;
