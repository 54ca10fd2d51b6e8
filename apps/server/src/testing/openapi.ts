import { formWith, type Caller } from '@fleet/stand-ins/api';

export interface Schema {
  type?: string | string[];
  format?: string;
  pattern?: string;
  enum?: unknown[];
  minimum?: number;
  minItems?: number;
  anyOf?: Schema[];
  items?: Schema;
  prefixItems?: Schema[];
  properties?: Record<string, Schema>;
  required?: string[];
}

interface Described {
  'x-access': string;
  parameters?: { in: string; name: string; required?: boolean; schema: Schema }[];
  requestBody?: { content: Record<string, { schema: Schema }> };
}

export interface Operation {
  name: string;
  method: string;
  path: string;
  access: string;
  query: Schema;
  body?: Schema;
  isUpload: boolean;
}

/** Every route of the OpenAPI document, so that a test covers new ones without naming them. */
export async function operationsOf(caller: Caller): Promise<Operation[]> {
  const { paths } = await caller.get<{ paths: Record<string, Record<string, Described>> }>('/openapi.json');
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([verb, { parameters = [], requestBody, 'x-access': access }]) => {
      const method = verb.toUpperCase();
      const inQuery = parameters.filter((parameter) => parameter.in === 'query');
      const [[contentType, content] = []] = Object.entries(requestBody?.content ?? {});
      const query = {
        type: 'object',
        properties: Object.fromEntries(inQuery.map(({ name, schema }) => [name, schema])),
        required: inQuery.filter(({ required }) => required).map(({ name }) => name),
      };
      return {
        name: `${method} ${path}`,
        method,
        path,
        access,
        query,
        body: content?.schema,
        isUpload: contentType === 'multipart/form-data',
      };
    }),
  );
}

const TEXT_BY_NAME: Record<string, string> = {
  email: 'someone@example.test',
  end: '2031-01-02T09:00:00Z',
  password: 'not the password',
};
const TEXT_BY_FORMAT: Record<string, string> = { 'date-time': '2031-01-01T09:00:00Z', date: '2031-01-01' };

export const namesAnId = (name: string): boolean => /^ids$|Ids?$/.test(name);

/** A value that fits a schema: its required fields, and those that refer to a record. */
export function sampleOf(schema: Schema, idFor: (name: string) => string, name = ''): unknown {
  if (schema.anyOf?.[0]) return sampleOf(schema.anyOf[0], idFor, name);
  if (schema.enum) return schema.enum[0];
  if (schema.format === 'uuid') return idFor(name);
  const [type] = [schema.type].flat();
  if (type === 'object') {
    const fields = Object.entries(schema.properties ?? {}).filter(
      ([key, field]) =>
        schema.required?.includes(key) || (namesAnId(key) && JSON.stringify(field).includes('uuid')),
    );
    return Object.fromEntries(fields.map(([key, field]) => [key, sampleOf(field, idFor, key)]));
  }
  if (type === 'array') {
    const items = schema.prefixItems ?? Array<Schema>(schema.minItems ?? 1).fill(schema.items ?? {});
    return items.map((item) => sampleOf(item, idFor, name));
  }
  if (type === 'number' || type === 'integer') return Math.max(0, schema.minimum ?? 0);
  if (type === 'boolean') return false;
  return TEXT_BY_NAME[name] ?? TEXT_BY_FORMAT[schema.format ?? ''] ?? 'sample';
}

export interface Given {
  /** For each parameter in the path. */
  param: (name: string) => string;
  query: unknown;
  body: unknown;
  file: Uint8Array | string;
}

export function callOperation<Body>(
  caller: Caller,
  operation: Operation,
  { param, query, body, file }: Given,
) {
  const path = operation.path.replace(/\{(\w+)\}/g, (_whole, name: string) =>
    encodeURIComponent(param(name)),
  );
  const search = new URLSearchParams(query as Record<string, string>);
  const { file: _described, ...fields } = (operation.isUpload ? body : {}) as Record<string, unknown>;
  return caller.send<Body>(
    operation.method,
    `${path}?${search}`,
    operation.isUpload ? formWith(file, fields) : body,
  );
}
