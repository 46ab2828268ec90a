import type { CompiledQuery, RawBuilder } from 'kysely';

import { runSql, type Database } from './connection';

class Slot {
  constructor(readonly name: string) {}
}

/**
 * For the busiest statements, whose text costs as much to put together as to run. `build` is called once, with slots
 * in place of the values, so it may only pass them on as parameters and never look at them.
 */
export function compiledOnce<Values extends object, Row>(
  build: (values: Values) => RawBuilder<Row>,
): (db: Database, values: Values) => Promise<Row[]> {
  let compiled: CompiledQuery | undefined;
  return async (db, values) => {
    compiled ??= build(new Proxy(values, { get: (_, name: string) => new Slot(name) })).compile(db);
    const parameters = compiled.parameters.map((value) =>
      value instanceof Slot ? values[value.name as keyof Values] : value,
    );
    return (await runSql(db, compiled.sql, parameters)).rows as Row[];
  };
}
