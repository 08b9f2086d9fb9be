import { IdParams, pageOf } from '../common/api';
import type { RouteTable } from '../common/route';
import {
  NetworkHealth,
  NumberChange,
  PhoneParams,
  QuoteOptions,
  QuoteRequest,
  Recheck,
  RemindersChange,
  SavedTopUps,
  SaveListRequest,
  Saving,
  TopUp,
  TopUpHabits,
  TopUpSpending,
} from './api';

export const TOP_UP_ROUTES = {
  'GET /top-ups/habits': {
    access: 'unlocked',
    summary: 'Recent top-ups and usual amounts',
    reply: TopUpHabits,
  },
  'GET /top-ups/again/:id': {
    access: 'unlocked',
    summary: "A past top-up at today's price",
    params: IdParams,
    reply: TopUp,
  },
  'POST /top-ups/quote': {
    access: 'unlocked',
    summary: "Lines at today's prices",
    body: QuoteRequest.extend(QuoteOptions.shape),
    reply: pageOf(TopUp),
    keyless: true,
  },
  'POST /top-ups/recheck/:id': {
    access: 'unlocked',
    summary: 'Ask the biller again about a delivered top-up',
    params: IdParams,
    reply: Recheck,
    keyless: true,
  },
  'GET /top-ups/savings': {
    access: 'unlocked',
    summary: 'Where one plan would have cost less than several small ones',
    reply: pageOf(Saving),
  },
  'GET /top-ups/health': {
    access: 'unlocked',
    summary: 'Which networks are slow or failing',
    reply: NetworkHealth,
  },
  'GET /top-ups/spending': {
    access: 'unlocked',
    summary: 'Airtime and data by month and by person',
    reply: TopUpSpending,
  },
  'GET /top-ups/saved': {
    access: 'unlocked',
    summary: 'Saved numbers, lists and favourite bundles',
    reply: SavedTopUps,
  },
  'PUT /top-ups/numbers/:phone': {
    access: 'unlocked',
    summary: 'Name a number, or correct its network',
    params: PhoneParams,
    body: NumberChange,
    reply: SavedTopUps,
  },
  'DELETE /top-ups/numbers/:phone': {
    access: 'unlocked',
    summary: 'Remove a saved or recent number',
    params: PhoneParams,
    reply: SavedTopUps,
  },
  'POST /top-ups/lists': {
    access: 'unlocked',
    summary: 'Save a list, replacing any of that name',
    body: SaveListRequest,
    reply: SavedTopUps,
  },
  'PUT /top-ups/lists/:id': {
    access: 'unlocked',
    summary: "Change a saved list's name and lines",
    params: IdParams,
    body: SaveListRequest,
    reply: SavedTopUps,
  },
  'DELETE /top-ups/lists/:id': {
    access: 'unlocked',
    summary: 'Remove a saved list',
    params: IdParams,
    reply: SavedTopUps,
  },
  'PUT /top-ups/favourites/:id': {
    access: 'unlocked',
    summary: 'Make a bundle a favourite',
    params: IdParams,
    reply: SavedTopUps,
  },
  'DELETE /top-ups/favourites/:id': {
    access: 'unlocked',
    summary: 'Remove a favourite bundle',
    params: IdParams,
    reply: SavedTopUps,
  },
  'PUT /top-ups/reminders': {
    access: 'unlocked',
    summary: 'Switch expiry reminders on or off',
    body: RemindersChange,
    reply: SavedTopUps,
  },
} satisfies RouteTable;
