import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { Problem } from '@money-transfer/core/common/api';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { describePartnerProtocols } from '../partner-protocol/openapi';
import type { Api } from '../../platform/http/api';

const PARTNER_PROTOCOLS = '/docs/partners.json';

/** Serves /docs, made from the same schemas that check each request. */
export async function serveReference(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Money Transfer API',
        version: '1',
        description: 'Amounts are integer kobo. Times are ISO 8601.',
      },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform(route) {
      const { schema = {}, url } = route;
      const response = { ...(schema.response as object), default: Problem };
      const tags = [url.split('/')[1] ?? ''];
      return jsonSchemaTransform({ ...route, schema: { tags, ...schema, response } });
    },
  });

  let protocols: object | undefined;
  api.get(
    PARTNER_PROTOCOLS,
    { schema: { hide: true } },
    async () => (protocols ??= describePartnerProtocols()),
  );

  const urls = [
    { name: 'Wallet API', url: '/docs/json' },
    { name: 'Partner protocols', url: PARTNER_PROTOCOLS },
  ];
  await api.register(swaggerUi, {
    routePrefix: '/docs',
    theme: { title: 'Money Transfer reference' },
    uiConfig: { urls, validatorUrl: null },
  });
}
