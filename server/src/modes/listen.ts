import closeWithGrace from 'close-with-grace';
import type { FastifyInstance } from 'fastify';
import { OperatorError } from '../operator-error';

const finishWithinMs = 20_000;

/** Listens until SIGTERM or Ctrl+C, and then lets the requests under way finish. */
export async function listenUntilStopped(app: FastifyInstance, host: string, port: number) {
  closeWithGrace({ delay: finishWithinMs, logger: false }, async ({ err }) => {
    if (err) app.log.error(err);
    // Node closes idle connections only once, and one that was busy then would be kept alive.
    setInterval(() => app.server.closeIdleConnections(), 100);
    await app.close();
  });
  try {
    return await app.listen({ host, port });
  } catch (error) {
    await app.close();
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new OperatorError(`Port ${port} is in use. Set PORT to another.`);
  }
}
