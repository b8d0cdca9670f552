import swagger from '@fastify/swagger';
import { refusalSchema } from '@qris/core/api/refusals';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { Api } from './api';

/** Describes the routes that are added after it, from their schemas. */
export async function addOpenApi(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'QRIS Merchant', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (document) => {
      const access = document.route.config?.access;
      const schema = {
        ...document.schema,
        description: `Access: ${access}.`,
        security: access === 'anyone' ? [] : [{ session: [] }],
        response: Object.assign({ '4xx': refusalSchema }, document.schema?.response),
      };
      return jsonSchemaTransform({ ...document, schema });
    },
  });
  api.get('/openapi.json', { config: { access: 'anyone' }, schema: { hide: true } }, () => api.swagger());
}
