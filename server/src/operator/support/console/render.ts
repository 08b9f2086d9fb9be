import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';
import type { FastifyReply } from 'fastify';
import { HTML } from '../../../platform/http/pages';
import { WORDING } from './wording';

// Not through @fastify/view, which empties this cache before every page.
const eta = new Eta({
  views: fileURLToPath(new URL('./assets/views', import.meta.url)),
  cache: true,
});

export const fillTemplate = (page: string, content: object): string =>
  eta.render(page, { ...WORDING, ...content });

/** Sends a page. Its template finds `it.agent` and, for its forms, `it.csrfToken`. */
export function render(reply: FastifyReply, page: string, content: object): FastifyReply {
  const common = { agent: reply.request.agent, csrfToken: reply.generateCsrf() };
  return reply.type(HTML).send(fillTemplate(page, { ...content, ...common }));
}
