import { readdirSync, readFileSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import { connectPglite, startPglite } from '../src/db/pglite';
import { staffAt } from './support/desk';
import { connectTo, engines, ok, startServerOn } from './support/server';

// Each release leaves a dump of a database that it filled, and the answers that it gave from it.
const folder = new URL('released/', import.meta.url);
const read = (name) => readFileSync(new URL(name, folder), 'utf8');
const releases = readdirSync(folder).flatMap((name) => /(.*)\.sql$/.exec(name)?.[1] ?? []);

const emptyDatabase = async (engine) =>
  engine === 'PGlite' ? connectPglite(await startPglite()) : connectTo(engine);

test.each(releases.flatMap((release) => engines.map((engine) => [release, engine])))(
  'a database of release %s opens whole on %s',
  async (release, engine) => {
    const { now, accessToken, idPhoto, answers } = JSON.parse(read(`${release}.json`));
    const connection = await emptyDatabase(engine);
    await connection.pool.query(read(`${release}.sql`));
    const server = await startServerOn(connection);
    onTestFinished(server.stop);
    await server.setClock(now);

    for (const [path, answer] of Object.entries(answers)) {
      expect(await ok(server.as(accessToken).get(path)), path).toMatchObject(answer);
    }

    // These two are encrypted.
    const desk = staffAt(server.origin);
    expect((await desk.open(`/photos/${idPhoto}`)).headers.get('content-type')).toBe('image/jpeg');
    const batch = await desk.submit('/payouts', 'make-payout-batch');
    expect((await desk.submit(batch.path, 'download-payout-batch')).html).toContain('0012345678');
  }
);
