import { existsSync } from 'node:fs';
import helmet from '@fastify/helmet';
import serveStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { webBuildFolder } from '../package-files';

const hashedName = /[.-][\da-f]{32}[.@]/;

const contentSources = {
  defaultSrc: ["'self'"],
  // The face count is WebAssembly.
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  // react-native-web writes its styles into the page.
  styleSrc: ["'self'", "'unsafe-inline'"],
  // Photos are held in the page, where no HTTP cache keeps them.
  imgSrc: ["'self'", 'data:', 'blob:'],
  connectSrc: ["'self'", 'data:', 'blob:'],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'none'"],
  frameAncestors: ["'none'"],
};

/** Serves the app's web build at /, when there is one. */
export async function serveWebApp(app: FastifyInstance) {
  if (!existsSync(webBuildFolder)) return;
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: contentSources },
  });
  await app.register(serveStatic, {
    root: webBuildFolder,
    // A wildcard would also take the unknown addresses under /api and /desk.
    wildcard: false,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, path) {
      const lasts = hashedName.test(path.slice(webBuildFolder.length));
      response.setHeader('cache-control', lasts ? 'max-age=31536000, immutable' : 'no-cache');
    },
  });
  // The app does its own routing, so every page address gets the same document.
  app.setNotFoundHandler((request, reply) =>
    request.method === 'GET' && request.headers.accept?.includes('text/html')
      ? reply.sendFile('index.html')
      : reply.status(404).send()
  );
}
