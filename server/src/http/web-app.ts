import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import serveStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const webBuild = fileURLToPath(new URL('../../../mobile/dist', import.meta.url));

/** Serves the app's web build at /, when there is one. */
export async function serveWebApp(app: FastifyInstance) {
  if (!existsSync(webBuild)) return;
  await app.register(serveStatic, { root: webBuild, preCompressed: true });
  // The app does its own routing, so every page address gets the same document.
  app.setNotFoundHandler((request, reply) =>
    request.method === 'GET' && request.headers.accept?.includes('text/html')
      ? reply.sendFile('index.html')
      : reply.status(404).send()
  );
}
