import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fillAgency } from '../testing/agency';
import { useGetaround } from '../testing/getaround';
import { callOperation, operationsOf, sampleOf } from '../testing/openapi';
import { photoOf } from '../testing/photo';
import { useServer } from '../testing/server';

const getaround = await useGetaround();
const server = useServer(() => ({ GETAROUND_URL: getaround.url }));

const CALLS_PER_ROUTE = Number(process.env.RANDOM_CALLS ?? 25);
const cursorOf = (...parts) => Buffer.from(JSON.stringify(parts)).toString('base64url');
// prettier-ignore
const AWKWARD = [
  '', ' ', '\0', '%', "'; --", '\\', '__proto__', 'constructor', '\u202e', 'x'.repeat(600), '-', '0', 'true', 'NaN', '1e400', '[]', '{}',
  0, -1, 0.001, 2 ** 31, 2 ** 53, 1e308, null, true, [], {}, [[]], '0000-00-00', '1900-01-01', '2199-12-31', '2025-02-29', '1900-01', '2199-12',
  '1900-01-01T00:00:00+14:00', '2199-12-31T23:59:59-14:00', '2025-03-30T02:30Z',
  cursorOf(0, 0), cursorOf(0, 'a'), cursorOf(0, 'a', 'b'), cursorOf(0, -1, 2 ** 52), cursorOf(0, 1, 2, 3), cursorOf(2 ** 53 - 1, 1, 'a'),
];
const cell = fc.oneof(
  fc.constantFrom('AB-123-CD', '14/03/2026 09:00', '2026-03-16 18:30', '120,00 €', 'Jean', '06 12 34 56 78'),
  fc.constantFrom(...AWKWARD),
  fc.string(),
);
const table = fc
  .array(fc.array(cell, { minLength: 8, maxLength: 8 }))
  .map((rows) =>
    ['Id;Plate;First name;Last name;Phone;Start;End;Price', ...rows.map((row) => row.join(';'))].join('\n'),
  );

test('random input to every route never gives a 500', { timeout: 0 }, async () => {
  const owner = await server.newOwner();
  const { ids } = await fillAgency(owner, getaround);
  const known = fc.constantFrom(...Object.values(ids));
  const value = fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom(...AWKWARD) },
    known,
    fc.string({ unit: 'grapheme' }),
    fc.jsonValue({ maxDepth: 2 }),
  );
  const file = fc.oneof(fc.constant(await photoOf(3).toBuffer()), fc.uint8Array(), table);
  const likelyId = (name) => Object.entries(ids).find(([kind]) => name.includes(kind))?.[1];

  // A valid request with one or two fields changed gets past validation far more often than noise does.
  const nearlyValid = (schema) => {
    const names = Object.keys(schema.properties ?? {});
    const changes =
      names.length > 0 ? fc.dictionary(fc.constantFrom(...names), value, { maxKeys: 2 }) : fc.constant({});
    return fc
      .tuple(known, changes)
      .map(([id, changed]) => ({ ...sampleOf(schema, (name) => likelyId(name) ?? id), ...changed }));
  };

  const faults = [];
  const operations = (await operationsOf(owner)).filter(
    ({ path }) => !/logout|\/auth\/reset$|platform\/sync/.test(path),
  );
  // Deletions go last, so that the other routes meet records that exist.
  for (const operation of operations.sort(
    (a, b) => /DELETE|erase/.test(a.name) - /DELETE|erase/.test(b.name),
  )) {
    const request = fc.record({
      pathId: fc.oneof(
        { weight: 6, arbitrary: fc.constant(likelyId(operation.path) ?? '') },
        known,
        value.map((any) => JSON.stringify(any)),
      ),
      query: nearlyValid(operation.query).map((query) =>
        Object.entries(query).map(([name, any]) => [
          name,
          typeof any === 'string' ? any : JSON.stringify(any),
        ]),
      ),
      body: !operation.body
        ? fc.constant(undefined)
        : operation.isUpload
          ? nearlyValid(operation.body)
          : fc.oneof({ weight: 8, arbitrary: nearlyValid(operation.body) }, value),
      file,
    });
    for (const { pathId, ...given } of fc.sample(request, CALLS_PER_ROUTE)) {
      const { status, body } = await callOperation(owner, operation, { ...given, param: () => pathId });
      const isExplained = status < 400 || body.error?.message;
      if (status >= 500 || !isExplained)
        faults.push({ route: operation.name, status, pathId, query: given.query, body: given.body });
    }
  }
  expect(faults).toEqual([]);
});
