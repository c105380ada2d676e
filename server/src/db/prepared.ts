import type { Database } from './connection';

/** Builds a hot statement once per database, so that neither Drizzle nor PostgreSQL plans it again. */
export function preparedOnce<Statement>(prepare: (db: Database) => Statement) {
  const statements = new WeakMap<Database, Statement>();
  return (db: Database) => {
    const statement = statements.get(db) ?? prepare(db);
    statements.set(db, statement);
    return statement;
  };
}
