import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import Fastify, { type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import type { Settings } from '../settings';
import { publishOpenApi } from './openapi';
import type { UploadSpec } from './transfers';

declare module 'fastify' {
  interface FastifyContextConfig {
    rawBody?: boolean;
    upload?: UploadSpec<unknown>;
  }
}

export const MOST_JSON_BYTES = 256 * 1024;

const OWN_ORIGIN_ONLY = {
  defaultSrc: ["'self'"],
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'data:', 'blob:'],
  fontSrc: ["'self'", 'data:'],
  connectSrc: ["'self'", 'data:', 'blob:'],
  workerSrc: ["'self'", 'blob:'],
  objectSrc: ["'none'"],
  baseUri: ["'self'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

function parseJsonBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeContentTypeParser(['application/json', 'text/plain']);
  app.addContentTypeParser<Buffer>(
    ['application/json', 'text/plain', 'application/x-www-form-urlencoded'],
    { parseAs: 'buffer' },
    (request, bytes, done) => {
      if (request.routeOptions.config.rawBody) done(null, bytes);
      // Many clients name a content type on a request that has no body.
      else if (bytes.length === 0) done(null, undefined);
      else parseJson(request, bytes.toString(), done);
    },
  );
}

export async function createApp(settings: Settings): Promise<FastifyInstance> {
  const app = Fastify({
    bodyLimit: MOST_JSON_BYTES,
    trustProxy: settings.TRUST_PROXY ?? false,
    // Long enough for a photo on a bad signal.
    requestTimeout: 5 * 60_000,
  });
  app.setValidatorCompiler(validatorCompiler);
  // Answers are checked against their schemas by the compiler and the tests, not on every request.
  app.setSerializerCompiler(() => (answer) => JSON.stringify(answer));
  parseJsonBodies(app);
  await app.register(helmet, { contentSecurityPolicy: { useDefaults: false, directives: OWN_ORIGIN_ONLY } });
  await app.register(multipart);
  await publishOpenApi(app);
  return app;
}
