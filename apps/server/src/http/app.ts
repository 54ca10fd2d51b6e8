import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import Fastify, { type FastifyInstance, type FastifyReply } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import type { Settings } from '../settings';
import { MOST_JSON_BYTES, parseJsonBodies } from './json-bodies';
import { publishOpenApi } from './openapi';
import { closeGently } from './shutdown';
import type { UploadSpec } from './transfers';

declare module 'fastify' {
  interface FastifyContextConfig {
    rawBody?: boolean;
    upload?: UploadSpec<unknown>;
  }
}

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

export async function createApp(settings: Settings): Promise<FastifyInstance> {
  const app = Fastify({
    bodyLimit: MOST_JSON_BYTES,
    trustProxy: settings.TRUST_PROXY ?? false,
    frameworkErrors: (error, _request, reply) =>
      (reply as FastifyReply)
        .status(400)
        .send({ error: { code: 'invalid', message: `This address cannot be read (${error.code}).` } }),
    // Long enough for a photo on a bad signal.
    requestTimeout: 5 * 60_000,
  });
  app.setValidatorCompiler(validatorCompiler);
  // Answers are checked against their schemas by the compiler and the tests, not on every request.
  app.setSerializerCompiler(() => (answer) => JSON.stringify(answer));
  parseJsonBodies(app);
  closeGently(app);
  await app.register(helmet, { contentSecurityPolicy: { useDefaults: false, directives: OWN_ORIGIN_ONLY } });
  await app.register(multipart);
  await publishOpenApi(app);
  return app;
}
