import { execFile, execFileSync } from 'node:child_process';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { findPostgresProgram } from './steps/programs.js';

export function postgresProgram(name: string) {
  const program = findPostgresProgram(name);
  if (!program) throw new Error('Install PostgreSQL 15 or later, with initdb on the PATH.');
  return program;
}

export function freePort() {
  return new Promise<number>((resolve) => {
    const probe = createServer().listen(0, '127.0.0.1', () => {
      const { port } = probe.address() as AddressInfo;
      probe.close(() => resolve(port));
    });
  });
}

/** A throwaway PostgreSQL cluster on loopback, for tests and benchmarks. */
export async function startPostgres(settings: Record<string, string> = { fsync: 'off' }) {
  const folder = mkdtempSync(join(tmpdir(), 'dwj-postgres-'));
  // PostgreSQL refuses to run as root.
  const nobody = (flag: string) => Number(execFileSync('id', [flag, 'nobody']));
  const owner = process.getuid?.() === 0 ? { uid: nobody('-u'), gid: nobody('-g') } : undefined;
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const run = (name: string, ...args: string[]) =>
    promisify(execFile)(postgresProgram(name), ['-D', folder, ...args], { ...owner, cwd: folder });

  const port = await freePort();
  const options = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: folder,
    ...settings,
  }).map(([name, value]) => `-c ${name}=${value}`);
  const start = () => run('pg_ctl', '-l', join(folder, 'log'), '-o', options.join(' '), 'start');
  const crash = () => run('pg_ctl', '-m', 'immediate', 'stop');

  await run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale=C', '--no-sync');
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    crash,
    stop: () => crash().finally(() => rmSync(folder, { recursive: true })),
  };
}

/** Makes an empty database in the cluster and gives its address. */
export async function createDatabase(clusterUrl: string) {
  const name = `db_${crypto.randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await client.query(`create database ${name}`).finally(() => client.end());
  return new URL(name, clusterUrl).href;
}
