// Every call that we make to a partner, for the OpenAPI document.
import { callsTo, type Call } from '@money-transfer/core/partners/calls';
import {
  ORDER_PARTNERS,
  PARTNERS,
  type OrderPartner,
  type PartnerName,
} from '@money-transfer/core/partners/common';
import { FAILURE_REASONS, ordersFor, Report } from '@money-transfer/core/partners/orders';
import { Statement, StatementQuery } from '@money-transfer/core/partners/statements';
import type { z } from 'zod';

export interface PartnerOperation extends Call {
  partner: PartnerName;
  query?: z.ZodObject;
}

const FAILURE_CODES = Object.keys(FAILURE_REASONS).map((code) => `\`${code}\``);

const orderOperations = (partner: OrderPartner): PartnerOperation[] => [
  {
    partner,
    path: '/orders',
    summary: 'Take an order, once for each id',
    description: `Only these codes refund the user: ${FAILURE_CODES.join(', ')}. After a delivery, only \`reversed\` does.`,
    body: ordersFor(partner),
    reply: Report,
    statuses: { 409: 'That id was used before. We ask for its report instead.' },
  },
  {
    partner,
    path: '/orders/{id}',
    summary: 'Report on an order',
    reply: Report,
    statuses: { 404: 'No such order. We send it again under the same id.' },
  },
  {
    partner,
    path: '/statement',
    summary: 'List what was taken or changed from `from` up to `to`',
    description: 'Each line has the shape of the notice that tells of its latest state.',
    query: StatementQuery,
    reply: Statement,
  },
];

export const partnerOperations = (): PartnerOperation[] => [
  ...ORDER_PARTNERS.flatMap(orderOperations),
  ...PARTNERS.flatMap((partner) =>
    Object.values(callsTo(partner)).map((call) => ({ partner, ...call })),
  ),
];
