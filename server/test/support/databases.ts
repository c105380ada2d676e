import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startPostgres } from '../../../scripts/postgres';
import { prepareDatabase } from '../../src/db/migrate';
import { connectPglite, startPglite } from '../../src/db/pglite';

/** One PostgreSQL cluster for the run, and a migrated PGlite image that each file starts from. */
export default async function setUp(project) {
  const folder = await mkdtemp(join(tmpdir(), 'dwj-pglite-'));
  const [postgres, pglite] = await Promise.all([
    startPostgres({ fsync: 'off', max_connections: '300' }),
    startPglite(),
  ]);
  const connection = connectPglite(pglite);
  try {
    await prepareDatabase(connection, 'stand-in');
  } catch (error) {
    await postgres.stop();
    throw error;
  }
  const image = join(folder, 'image.tar');
  await writeFile(image, (await pglite.dumpDataDir('none')).stream());
  await connection.close();

  project.provide('postgresUrl', postgres.url);
  project.provide('pgliteImage', image);
  return () => Promise.all([postgres.stop(), rm(folder, { recursive: true })]);
}
