import pg from 'pg';
import type { Connection, Listener } from './connection';

const reconnectAfterMs = 500;

// A lost connection fails its own query and is replaced; unheard, its error would end the process.
const ignore = () => {};

function openPool(settings: pg.ClientConfig) {
  const pool = new pg.Pool({ ...settings, idleTimeoutMillis: 600_000 }).on('error', ignore);
  const clients = new Set<pg.PoolClient>();
  const lent = new Set<pg.PoolClient>();
  pool.on('acquire', (client) => lent.add(client));
  pool.on('release', (_error, client) => lent.delete(client));
  pool.on('connect', (client) => {
    clients.add(client);
    client.on('error', ignore).once('end', () => {
      clients.delete(client);
      if (!lent.has(client)) return;
      // Drizzle keeps a client whose BEGIN failed, and ten of those would empty the pool for good.
      client.release(true);
      client.release = ignore;
    });
  });
  return { pool, clients };
}

const cutOff = (client: pg.Client) => client.connection.stream.destroy();

/** `probeEveryMs` is how often a listener proves its connection, and how long it waits for proof. */
export function connectPostgres(url: string, { probeEveryMs = 15_000 } = {}): Connection {
  const settings = {
    connectionString: url,
    // Compiling a query takes longer than running any of ours.
    options: '-c jit=off',
    // The locks of a server that vanished must not be held for hours.
    idle_in_transaction_session_timeout: 60_000,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 30_000,
  };
  const { pool, clients: pooledClients } = openPool(settings);
  const listeningClients = new Set<pg.Client>();
  let closed = false;

  /** A failover or a firewall can drop connections without a word. Only asking shows it. */
  function keepProbing(client: pg.Client) {
    let answered = true;
    const probes = setInterval(() => {
      // The pool's connections took the same path, so they go too.
      if (!answered) return [client, ...pooledClients].forEach(cutOff);
      answered = false;
      client.query('select').then(() => (answered = true), ignore);
    }, probeEveryMs).unref();
    client.once('end', () => clearInterval(probes));
  }

  async function listen(channel: string, listener: Listener) {
    const client = new pg.Client(settings).on('error', ignore);
    listeningClients.add(client);
    client.once('end', () => listeningClients.delete(client));
    client.on('notification', ({ payload }) => listener.onPayload(payload ?? ''));
    await client.connect();
    keepProbing(client);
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
