import { LogController, type FastifyInstance, type FastifyServerOptions } from 'fastify';

// A log line holds only what is named in this file. Messages of errors stay out: Drizzle's carry
// query parameters, PostgreSQL's carry row values, and Fastify's carry addresses of requests.

const harmlessFields = ['code', 'syscall', 'table', 'column', 'constraint', 'routine', 'query'];

function describeError(error: unknown, causesLeft = 3): { type: string; [field: string]: unknown } {
  if (!(error instanceof Error)) return { type: typeof error };
  const { name, constructor, message, stack = '', cause } = error;
  const frames = stack.replace(message, '').match(/(?<=^ {4}at ).*/gm);
  return {
    type: name === 'Error' ? constructor.name : name,
    ...Object.fromEntries(Object.entries(error).filter(([key]) => harmlessFields.includes(key))),
    frames,
    ...(cause !== undefined && causesLeft > 0 && { cause: describeError(cause, causesLeft - 1) }),
  };
}

export interface LogStream {
  write(line: string): void;
}

export const privateLogging = (level: string, stream?: LogStream): FastifyServerOptions => ({
  logController: new LogController({ disableRequestLogging: true }),
  logger: {
    level,
    stream,
    serializers: { req: () => ({}), res: () => ({}) },
    hooks: {
      logMethod([details, ...words], write) {
        const { err, during } = (details instanceof Error ? { err: details } : Object(details)) as {
          err?: unknown;
          during?: string;
        };
        if (err === undefined) write.apply(this, [details, ...words]);
        else write.call(this, { during, error: describeError(err) }, 'fault');
      },
    },
  },
});

/** One line for each request, with its route's pattern in place of the address asked for. */
export function logRequests(app: FastifyInstance) {
  app.addHook('onResponse', async ({ log, method, routeOptions }, { statusCode, elapsedTime }) => {
    log.info({ method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime) });
  });
}
