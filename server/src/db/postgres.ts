import pg from 'pg';
import type { Connection, Listener } from './connection';

const reconnectAfterMs = 500;

export function connectPostgres(url: string): Connection {
  // Compiling a query takes longer than running any of ours.
  const settings = {
    connectionString: url,
    options: '-c jit=off',
    connectionTimeoutMillis: 10_000,
  };
  const pool = new pg.Pool({ ...settings, idleTimeoutMillis: 600_000 });
  // A lost connection fails its own query and is replaced; unheard, its error would end the process.
  const ignore = () => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));

  const listeningClients = new Set<pg.Client>();
  let closed = false;

  async function listen(channel: string, listener: Listener) {
    const client = new pg.Client({ ...settings, keepAlive: true }).on('error', ignore);
    listeningClients.add(client);
    client.once('end', () => listeningClients.delete(client));
    client.on('notification', ({ payload }) => listener.onPayload(payload ?? ''));
    await client.connect();
    await client.query(`listen ${client.escapeIdentifier(channel)}`);
    client.once('end', () => listenAgain(channel, listener));
  }

  function listenAgain(channel: string, listener: Listener) {
    setTimeout(() => {
      if (closed) return;
      listen(channel, listener).then(
        () => listener.onReconnect(),
        () => listenAgain(channel, listener)
      );
    }, reconnectAfterMs).unref();
  }

  return {
    pool,
    listen,
    async close() {
      closed = true;
      await Promise.all([pool, ...listeningClients].map((client) => client.end()));
    },
  };
}
