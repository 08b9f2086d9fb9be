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
import {
  BATCH_HEADER,
  BATCH_PATH,
  BatchLine,
  BatchRequest,
} from '@money-transfer/core/partners/batches';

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
  ...[...ORDER_PARTNERS, 'sms' as const].map((partner) => ({
    partner,
    path: BATCH_PATH,
    summary: 'Take several orders, status queries or texts at once. Optional',
    description: `Offer it with the header \`${BATCH_HEADER}\` on your replies. Answer with one of these for each call, one to a line, in any order. A call with no line is unknown.`,
    body: BatchRequest,
    reply: BatchLine,
    statuses: { 404: 'No batches are taken. We make each call by itself.' },
  })),
  ...PARTNERS.flatMap((partner) =>
    Object.values(callsTo(partner)).map((call) => ({ partner, ...call })),
  ),
];
