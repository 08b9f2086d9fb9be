import { Done, IdParams, Problem } from '@money-transfer/core/common/api';
import { PARTNERS, type PartnerName } from '@money-transfer/core/partners/common';
import { AuthorisationAnswer } from '@money-transfer/core/partners/issuer';
import { z } from 'zod';
import type { EventHandler } from '../../money/deps';
import { FEATURES } from '../features';
import { partnerOperations, type PartnerOperation } from './operations';

const DESCRIPTION = `What a partner's bridge answers, and under Webhooks the notices that it sends.

A path's first part stands for that partner's address: \`/bank/orders\` is \`<BANK_URL>/orders\`.
Amounts are integer kobo. Notices are signed as [Standard Webhooks](https://www.standardwebhooks.com).`;

const SignatureHeaders = z.object({
  'webhook-id': z.string().describe('The same on every retry.'),
  'webhook-timestamp': z.string().describe('Unix seconds, within five minutes of now.'),
  'webhook-signature': z.string(),
});

const jsonSchemaOf = (schema: z.ZodType): z.core.JSONSchema.BaseSchema =>
  z.toJSONSchema(schema, { io: 'input' });

const json = (schema: z.ZodType): object => ({
  content: { 'application/json': { schema: jsonSchemaOf(schema) } },
});

function parametersIn(place: 'path' | 'query' | 'header', fields: z.ZodObject): object[] {
  const { properties = {}, required = [] } = jsonSchemaOf(fields);
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema,
  }));
}

function describeCall(operation: PartnerOperation): [string, object] {
  const { partner, path, summary, description, query, body, reply, statuses = {} } = operation;
  const call = {
    tags: [partner],
    summary,
    description,
    security: [{ apiKey: [] }],
    parameters: [
      ...(path.includes('{id}') ? parametersIn('path', IdParams) : []),
      ...(query ? parametersIn('query', query) : []),
    ],
    requestBody: body && { required: true, ...json(body) },
    responses: {
      200: { description: 'The answer.', ...json(reply) },
      ...Object.fromEntries(
        Object.entries(statuses).map(([status, meaning]) => [status, { description: meaning }]),
      ),
      429: {
        description: 'Over the allowance. We slow down, and make the same call again.',
        headers: {
          'Retry-After': { description: 'Seconds, or a date.', schema: { type: 'string' } },
        },
      },
      default: { description: 'An unknown outcome, like a timeout. We never take it as a no.' },
    },
  };
  return [`/${partner}${path}`, { [body ? 'post' : 'get']: call }];
}

function describeNotice(partner: PartnerName, handler: EventHandler): [string, object] {
  const { type, schema } = handler;
  const isQuestion = 'isQuestion' in handler && handler.isQuestion;
  const post = {
    tags: [partner],
    summary: `POST /notices/${partner}`,
    parameters: parametersIn('header', SignatureHeaders),
    requestBody: { required: true, ...json(schema) },
    responses: {
      200: { description: 'Booked and stored.', ...json(isQuestion ? AuthorisationAnswer : Done) },
      400: { description: 'Malformed. Sending it again will not help.', ...json(Problem) },
      401: { description: 'Unsigned, stale or altered.', ...json(Problem) },
      default: { description: 'Sign it afresh and send it again, under the same id.' },
    },
  };
  return [`${partner}.${type}`, { post }];
}

/** The partner protocols as OpenAPI, from the schemas that read each reply and notice. */
export const describePartnerProtocols = (): object => ({
  openapi: '3.1.0',
  info: { title: 'Money Transfer partner protocols', version: '1', description: DESCRIPTION },
  tags: PARTNERS.map((name) => ({ name })),
  components: { securitySchemes: { apiKey: { type: 'http', scheme: 'bearer' } } },
  paths: Object.fromEntries(partnerOperations().map(describeCall)),
  webhooks: Object.fromEntries(
    FEATURES.flatMap(({ events = [] }) => events).flatMap((handler) =>
      handler.from.map((partner) => describeNotice(partner, handler)),
    ),
  ),
});
