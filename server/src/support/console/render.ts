import type { FastifyReply } from 'fastify';

/** Sends a page. Its template finds `it.agent` and, for its forms, `it.csrfToken`. */
export const render = (reply: FastifyReply, page: string, content: object): FastifyReply =>
  reply.view(page, { ...content, agent: reply.request.agent, csrfToken: reply.generateCsrf() });
