import { exec } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { postgresProgram } from '../../../scripts/postgres';
import { toDatabase } from '../../src/db/connection';
import { connectPostgres } from '../../src/db/postgres';
import { staffAt } from '../support/desk';
import { newPostgresDatabase, ok } from '../support/server';
import { readAllRows, setScene, startListingRoutes } from './support/scene';

const manual = await readFile(new URL('../../../docs/operating.md', import.meta.url), 'utf8');

const definitions = sql`
  select indexdef from pg_indexes where schemaname = 'public' union all
  select conname || pg_get_constraintdef(oid) from pg_constraint
  where connamespace = 'public'::regnamespace order by 1`;

test("a backup made and restored with the manual's commands opens whole", async () => {
  const [DATABASE_URL, NEW_DATABASE_URL] = [
    await newPostgresDatabase(),
    await newPostgresDatabase(),
  ];
  const original = await startListingRoutes(DATABASE_URL);
  const { helper, ids } = await setScene(original);

  const cwd = await mkdtemp(join(tmpdir(), 'dwj-backup-'));
  onTestFinished(() => rm(cwd, { recursive: true }));
  const PATH = [dirname(postgresProgram('pg_dump')), process.env.PATH].join(delimiter);
  const commands = manual.match(/^pg_(dump|restore) .*/gm).join(' && ');
  await promisify(exec)(commands, { cwd, env: { PATH, DATABASE_URL, NEW_DATABASE_URL } });

  const copy = connectPostgres(NEW_DATABASE_URL);
  onTestFinished(() => copy.close());
  const contents = async (db) => [await readAllRows(db), (await db.execute(definitions)).rows];
  expect(await contents(toDatabase(copy.pool))).toEqual(await contents(original.db));

  const restored = await startListingRoutes(NEW_DATABASE_URL);
  await restored.setClock('2027-01-15 10:00');
  const paths = ['/me', '/offers', '/jobs', '/wallet', '/reports', `/photos/${ids.reportPhoto}`];
  for (const path of paths) {
    const answer = await ok(restored.as(helper.accessToken).get(path));
    expect(answer, path).toEqual(await ok(helper.get(path)));
  }
  const idPhoto = await staffAt(restored.origin).open(`/photos/${ids.idPhoto}`);
  expect(idPhoto.headers.get('content-type')).toBe('image/jpeg');
});
