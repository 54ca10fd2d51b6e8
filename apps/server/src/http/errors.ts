import type { FastifyError, FastifyInstance } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { invalid, notFound, Refusal, tooLarge } from '../errors';
import type { Services } from '../services';
import { MOST_JSON_BYTES } from './json-bodies';

const MOST_FIELDS_NAMED = 20;

// SQLite's and PostgreSQL's codes, then the system's.
const DUPLICATE_KEY = /^(SQLITE_CONSTRAINT_(PRIMARYKEY|UNIQUE)|23505)$/;
const VALUE_OF_WRONG_TYPE = /^(22P02|22003)$/;
const DISK_FULL = /^(SQLITE_FULL|53100|ENOSPC|EDQUOT|EFBIG)$/;
const STORAGE_LOST =
  /^(SQLITE_(IOERR|BUSY|CANTOPEN|READONLY).*|(08|53|57P|58).*|3D000|ECONN.*|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN|EIO|EROFS)$/;
// The PostgreSQL driver gives these no code.
const CONNECTION_LOST =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect)/;

export function invalidInput(problems: { path: string; message: string }[]): Refusal {
  const named = problems.slice(0, MOST_FIELDS_NAMED);
  // The first message of a field is the most basic one.
  const firstOfEach = named.filter(({ path }, at) => named.findIndex((other) => other.path === path) === at);
  return invalid(Object.fromEntries(firstOfEach.map(({ path, message }) => [path, message])));
}

function refusalFor(error: FastifyError): Refusal | null {
  if (error instanceof Refusal) return error;
  const { code = '', statusCode = 500, message, validationContext = 'body' } = error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    if (validationContext === 'params') return notFound('record');
    return invalidInput(
      error.validation.map((issue) => ({
        path: issue.instancePath.slice(1).replaceAll('/', '.') || validationContext,
        message: issue.message ?? 'This is not valid.',
      })),
    );
  }
  if (statusCode === 413) return tooLarge(`This request is over the limit of ${MOST_JSON_BYTES / 1024} KB.`);
  if (statusCode < 500) return new Refusal(statusCode, 'invalid', `This request cannot be read. ${message}`);
  if (DUPLICATE_KEY.test(code)) return new Refusal(409, 'already_exists', 'This record already exists.');
  if (VALUE_OF_WRONG_TYPE.test(code))
    return new Refusal(400, 'invalid', 'A value in this request is out of range.');
  if (DISK_FULL.test(code)) {
    return new Refusal(
      503,
      'disk_full',
      'The server’s disk is full, so nothing was saved. Free some space on it.',
    );
  }
  if (STORAGE_LOST.test(code) || CONNECTION_LOST.test(message)) {
    return new Refusal(503, 'unavailable', 'The server cannot reach its storage. Try again in a moment.');
  }
  return null;
}

export function answerErrors(app: FastifyInstance, { logError }: Pick<Services, 'logError'>): void {
  app.setErrorHandler((error: FastifyError, request, reply) => {
    const { status, code, message, extra } =
      refusalFor(error) ??
      new Refusal(500, 'internal', 'Something went wrong on the server. Try again in a moment.');
    if (status >= 500) logError(`${request.method} ${request.routeOptions.url}`, error);
    if (status === 429)
      reply.header('Retry-After', (extra.details as { retryAfterSeconds: number }).retryAfterSeconds);
    return reply
      .status(status)
      .type('application/json')
      .send({ error: { code, message, ...extra } });
  });
  app.setNotFoundHandler(() => {
    throw new Refusal(404, 'not_found', 'There is no such route. /openapi.json lists them.');
  });
}
