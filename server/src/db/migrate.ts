import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { Connection } from './connection';

export type Mode = 'demo' | 'stand-in' | 'live';

const migrationsFolder = fileURLToPath(new URL('../../migrations', import.meta.url));
const migrationLock = 1;

/** Brings the database up to date, one process at a time, unless another mode made it. */
export async function prepareDatabase({ pool }: Connection, mode: Mode) {
  const client = await pool.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [migrationLock]);
    await client.query(`create table if not exists database_mode as select '${mode}' as mode`);
    const { rows } = await client.query<{ mode: Mode }>('select mode from database_mode');
    if (rows[0]?.mode !== mode) {
      throw new Error(
        `This database belongs to ${rows[0]?.mode} mode; ${mode} mode cannot open it.`
      );
    }
    await migrate(drizzle({ client }), { migrationsFolder });
  } finally {
    await client.query('select pg_advisory_unlock_all()').finally(() => client.release());
  }
}
