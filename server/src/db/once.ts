import type { Database } from './connection';

/** For a hot statement, so that neither Drizzle nor PostgreSQL plans it again, or for a cache. */
export function oncePerDatabase<Made>(make: (db: Database) => Made) {
  const byDatabase = new WeakMap<Database, Made>();
  return (db: Database) => {
    const made = byDatabase.get(db) ?? make(db);
    byDatabase.set(db, made);
    return made;
  };
}
