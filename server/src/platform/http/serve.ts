import type { Readable } from 'node:stream';
import type { Route } from '@money-transfer/core/common/route';
import { ROUTES, type RouteName, type Routes } from '@money-transfer/core/routes';
import type { FastifyContextConfig, FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import type { Api } from './api';

type Parsed<Name extends RouteName, Part extends keyof Route> = Part extends keyof Routes[Name]
  ? z.output<Routes[Name][Part]>
  : unknown;

export type RouteRequest<Name extends RouteName> = FastifyRequest<{
  Params: Parsed<Name, 'params'>;
  Querystring: Parsed<Name, 'query'>;
  Headers: Parsed<Name, 'headers'>;
  Body: Parsed<Name, 'body'>;
}>;

type Handler<Name extends RouteName> = (
  request: RouteRequest<Name>,
  reply: FastifyReply,
) => Promise<
  Routes[Name] extends { stream: true }
    ? void
    : Routes[Name] extends { download: string }
      ? Readable
      : Parsed<Name, 'reply'>
>;

/** Serves a route that `core` declares, with its checks, its types and its entry in /docs. */
export function serve<Name extends RouteName>(
  api: Api,
  name: Name,
  handler: Handler<NoInfer<Name>>,
  config?: FastifyContextConfig,
): void {
  const { summary, description, params, query, headers, body, reply, stream, download }: Route =
    ROUTES[name];
  const [method = '', url = ''] = name.split(' ');
  api.route({
    method,
    url,
    config,
    exposeHeadRoute: !stream && !download,
    schema: {
      summary,
      description,
      ...(params && { params }),
      ...(query && { querystring: query }),
      ...(headers && { headers }),
      ...(body && { body }),
      response: { 200: download ? { content: { [download]: { schema: reply } } } : reply },
    },
    handler: (request, response) => handler(request as RouteRequest<Name>, response),
  });
}
