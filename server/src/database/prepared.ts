import type { Compilable, CompiledQuery } from 'kysely';

import type { Database } from './open';

/**
 * For queries on the path of every point, where building the SQL costs more than running it.
 * `build` runs once, with stand-ins for the values: it may place them but not inspect them.
 */
export function prepared<Values extends object, Row>(
  build: (db: Database, values: Values) => Compilable<Row>,
): (db: Database, values: Values) => Promise<Row[]> {
  // Keyed by the adapter's class, since the two engines write parameters differently.
  const byEngine = new Map<unknown, CompiledQuery<Row>>();
  return async (db, values) => {
    const engine = db.getExecutor().adapter.constructor;
    let query = byEngine.get(engine);
    if (!query) {
      const standIns = Object.keys(values).map((name) => [name, Symbol(name)]);
      query = build(db, Object.fromEntries(standIns) as Values).compile();
      byEngine.set(engine, query);
    }
    const parameters = query.parameters.map((value) =>
      typeof value === 'symbol' ? values[value.description as keyof Values] : value,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
