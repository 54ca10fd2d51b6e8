import type { ApiErrorBody } from '@fleet/domain';

/** A refusal that the caller can act on. Throwing one inside a write undoes the write. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly extra: Omit<ApiErrorBody, 'code' | 'message'> = {},
  ) {
    super(message);
  }
}

export function invalid(fields: Record<string, string>): Refusal {
  const message = Object.entries(fields).map(([name, problem]) => `${name}: ${problem}`);
  return new Refusal(400, 'invalid', message.join(' '), { fields });
}

export function refuseProblems(problems: Record<string, string>): void {
  if (Object.keys(problems).length > 0) throw invalid(problems);
}

export const notFound = (what: string): Refusal =>
  new Refusal(404, 'not_found', `This ${what} does not exist, or has been deleted.`);

/** A rule forbids it. Naming a field lets a form show the message there. */
export const forbiddenByRule = (code: string, message: string, field?: string): Refusal =>
  new Refusal(409, code, message, field ? { fields: { [field]: message } } : {});

export const tooLarge = (message: string): Refusal => new Refusal(413, 'too_large', message);

export const tooOften = (message: string, waitMs: number): Refusal =>
  new Refusal(429, 'too_often', message, { details: { retryAfterSeconds: Math.ceil(waitMs / 1000) } });

/** What is safe to log: a database's or library's message may quote a client's details. */
export function describeForLog(error: unknown): object {
  if (!(error instanceof Error)) return { kind: typeof error };
  const frames = error.stack?.split('\n').filter((line) => /^\s+at /.test(line));
  return { kind: error.name, code: 'code' in error ? error.code : undefined, frames };
}
