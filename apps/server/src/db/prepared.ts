import type { Compilable, CompiledQuery, Kysely } from 'kysely';
import type { Tables } from './schema';

class Blank {
  constructor(readonly name: string) {}
}

/**
 * A query that is built once and run with new values. Building one takes longer than SQLite takes to answer it, which
 * counts for the few that every write runs. `build` gets blanks, so it must pass its values on as they are.
 */
export function prepared<Values extends Record<string, string | number>, Row>(
  build: (db: Kysely<Tables>, values: Values) => Compilable<Row>,
): (db: Kysely<Tables>, values: Values) => Promise<Row[]> {
  const byDialect = new WeakMap<object, CompiledQuery<Row>>();
  return async (db, values) => {
    const { adapter } = db.getExecutor();
    let query = byDialect.get(adapter);
    if (!query) {
      const blanks = Object.fromEntries(Object.keys(values).map((name) => [name, new Blank(name)]));
      query = build(db, blanks as unknown as Values).compile();
      byDialect.set(adapter, query);
    }
    const parameters = query.parameters.map((value) => (value instanceof Blank ? values[value.name] : value));
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
