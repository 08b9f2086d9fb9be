import { IdParams, pageOf } from '@money-transfer/core/common/api';
import {
  NetworkHealth,
  NumberChange,
  PhoneParams,
  QuoteRequest,
  RemindersChange,
  SavedTopUps,
  SaveListRequest,
  TopUp,
  TopUpHabits,
  TopUpSpending,
} from '@money-transfer/core/top-ups/api';
import type { Api } from '../../platform/http/api';
import { wholeList } from '../../platform/http/paging';
import type { Deps, Platform } from '../../platform/platform';
import { quoteLines } from './bundles';
import { quoteAgain, readHabits } from './habits';
import { healthReader } from './health';
import * as saved from './saved';
import { readSpending } from './spending';

export function derivedRoutes(api: Api, deps: Platform): void {
  const { db } = deps;

  api.get(
    '/top-ups/habits',
    { schema: { summary: 'Recent top-ups and usual amounts', response: { 200: TopUpHabits } } },
    ({ session }) => readHabits(deps, session.userId),
  );

  api.get(
    '/top-ups/again/:id',
    {
      schema: {
        summary: "A past top-up at today's price",
        params: IdParams,
        response: { 200: TopUp },
      },
    },
    ({ session, params }) => quoteAgain(db, session.userId, params.id),
  );

  api.post(
    '/top-ups/quote',
    {
      schema: {
        summary: "Lines at today's prices",
        body: QuoteRequest,
        response: { 200: pageOf(TopUp) },
      },
    },
    ({ body }) => quoteLines(db, body.lines).then(wholeList),
  );

  api.get(
    '/top-ups/health',
    { schema: { summary: 'Which networks are slow or failing', response: { 200: NetworkHealth } } },
    healthReader(deps),
  );

  api.get(
    '/top-ups/spending',
    {
      schema: {
        summary: 'Airtime and data by month and by person',
        response: { 200: TopUpSpending },
      },
    },
    ({ session }) => readSpending(deps, session.userId),
  );
}

export function savedRoutes(api: Api, { db, clock }: Deps<'db' | 'clock'>): void {
  const response = { 200: SavedTopUps };

  api.get(
    '/top-ups/saved',
    { schema: { summary: 'Saved numbers, lists and favourite bundles', response } },
    ({ session }) => saved.readSaved(db, session.userId),
  );

  api.put(
    '/top-ups/numbers/:phone',
    {
      schema: {
        summary: 'Name a number, or correct its network',
        params: PhoneParams,
        body: NumberChange,
        response,
      },
    },
    ({ session, params, body }) =>
      saved.editSaved(db, session.userId, saved.saveNumber(params.phone, body)),
  );

  api.delete(
    '/top-ups/numbers/:phone',
    { schema: { summary: 'Remove a saved or recent number', params: PhoneParams, response } },
    ({ session, params }) =>
      saved.editSaved(db, session.userId, saved.removeNumber(params.phone, clock.now())),
  );

  api.post(
    '/top-ups/lists',
    {
      schema: {
        summary: 'Save a list, replacing any of that name',
        body: SaveListRequest,
        response,
      },
    },
    ({ session, body }) => saved.editSaved(db, session.userId, saved.saveList(body)),
  );

  api.delete(
    '/top-ups/lists/:id',
    { schema: { summary: 'Remove a saved list', params: IdParams, response } },
    ({ session, params }) => saved.editSaved(db, session.userId, saved.removeList(params.id)),
  );

  api.put(
    '/top-ups/favourites/:id',
    { schema: { summary: 'Make a bundle a favourite', params: IdParams, response } },
    ({ session, params }) => saved.editSaved(db, session.userId, saved.addFavourite(params.id)),
  );

  api.delete(
    '/top-ups/favourites/:id',
    { schema: { summary: 'Remove a favourite bundle', params: IdParams, response } },
    ({ session, params }) => saved.editSaved(db, session.userId, saved.removeFavourite(params.id)),
  );

  api.put(
    '/top-ups/reminders',
    { schema: { summary: 'Switch expiry reminders on or off', body: RemindersChange, response } },
    ({ session, body }) => saved.editSaved(db, session.userId, saved.switchReminders(body.on)),
  );
}
