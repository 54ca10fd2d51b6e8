import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import * as z from 'zod';

export async function publishOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Fleet Manager', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (route) => {
      // An upload is read as a stream, so its parts are described here and not as the route's body.
      const upload = route.route.config?.upload;
      const parts = upload?.fields instanceof z.ZodObject ? upload.fields.shape : {};
      const form = upload && {
        consumes: ['multipart/form-data'],
        body: z.object({ ...parts, file: z.file() }),
      };
      return jsonSchemaTransform({ ...route, schema: { ...route.schema, ...form } });
    },
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
}
