// Every route of the API. The server serves them, and the app takes its types from them.
import { z } from 'zod';
import { CHECK_ROUTES } from './alerts/check/api';
import { CREDIT_ROUTES } from './alerts/credits/api';
import { ALERT_ROUTES } from './alerts/routes';
import { BILL_ROUTES } from './bills/routes';
import { BUSINESS_ROUTES } from './business/api';
import { MERCHANT_ROUTES } from './cards/merchants/routes';
import { DISPUTE_ROUTES } from './cards/disputes/api';
import { REPLACEMENT_ROUTES } from './cards/replacement/api';
import { CARD_ROUTES } from './cards/routes';
import { SUBSCRIPTION_ROUTES } from './cards/subscriptions/routes';
import { OutcomeRequest, RequestOutcome } from './common/idempotency';
import type { Access, RouteTable } from './common/route';
import { MONEY_ROUTES } from './money/routes';
import { ACCOUNT_ROUTES, AUTH_ROUTES } from './people/routes';
import { STALL_ROUTES } from './stall/routes';
import { STATEMENT_ROUTES } from './statements/api';
import { SUPPORT_ROUTES } from './support/routes';
import { SWAP_ROUTES } from './swaps/routes';
import { PERSON_ROUTES } from './top-ups/people/routes';
import { ROUTINE_ROUTES } from './top-ups/routines/routes';
import { TOP_UP_ROUTES } from './top-ups/routes';
import { TRANSFER_ROUTES } from './transfers/routes';

export const ROUTES = {
  'GET /health': {
    access: 'public',
    summary: 'Check that the node can take a payment, or learn why not',
    reply: z.object({ status: z.literal('ok') }),
  },
  'POST /requests/outcome': {
    access: 'public',
    summary: 'Find out what became of a request whose reply was lost',
    description: 'A request that has not arrived by now is cancelled, so the answer is final.',
    body: OutcomeRequest,
    reply: RequestOutcome,
    keyless: true,
  },
  ...BUSINESS_ROUTES,
  ...AUTH_ROUTES,
  ...ACCOUNT_ROUTES,
  ...MONEY_ROUTES,
  ...TRANSFER_ROUTES,
  ...TOP_UP_ROUTES,
  ...PERSON_ROUTES,
  ...ROUTINE_ROUTES,
  ...BILL_ROUTES,
  ...SWAP_ROUTES,
  ...CARD_ROUTES,
  ...MERCHANT_ROUTES,
  ...SUBSCRIPTION_ROUTES,
  ...REPLACEMENT_ROUTES,
  ...DISPUTE_ROUTES,
  ...ALERT_ROUTES,
  ...CHECK_ROUTES,
  ...CREDIT_ROUTES,
  ...STALL_ROUTES,
  ...SUPPORT_ROUTES,
  ...STATEMENT_ROUTES,
} satisfies RouteTable;

export type Routes = typeof ROUTES;
export type RouteName = keyof Routes;

type RouteWith<Traits> = {
  [Name in RouteName]: Routes[Name] extends Traits ? Name : never;
}[RouteName];

export type RouteFor<Caller extends Access> = RouteWith<{ access: Caller }>;
export type KeylessRoute = RouteWith<{ keyless: true }>;

type Part = 'params' | 'query' | 'body';

/** What a client sends: the parts that the route declares, and no others. */
export type RequestOf<Name extends RouteName> = Name extends RouteName
  ? { [Key in Part & keyof Routes[Name]]: z.input<Routes[Name][Key]> }
  : never;

export type ReplyOf<Name extends RouteName> = z.output<Routes[Name]['reply']>;
