import type { FastifyInstance } from 'fastify';
import { invalid } from '../errors';

export const MOST_JSON_BYTES = 256 * 1024;
const MOST_NESTING = 16;

// Clients such as curl name these on a JSON body, or on none.
const READ_AS_JSON = ['application/json', 'text/plain', 'application/x-www-form-urlencoded'];

const nestsDeeperThan = (levels: number, value: unknown): boolean =>
  typeof value === 'object' &&
  value !== null &&
  (levels === 0 || Object.values(value).some((inner) => nestsDeeperThan(levels - 1, inner)));

export function parseJsonBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<Buffer>(READ_AS_JSON, { parseAs: 'buffer' }, (request, bytes, done) => {
    if (request.routeOptions.config.rawBody) return done(null, bytes);
    if (bytes.length === 0) return done(null, undefined);
    parseJson(request, bytes.toString(), (error, body: unknown) => {
      if (error) done(invalid({ body: 'Send valid JSON.' }));
      else if (nestsDeeperThan(MOST_NESTING, body))
        done(invalid({ body: `Nest at most ${MOST_NESTING} levels deep.` }));
      else done(null, body);
    });
  });
}
