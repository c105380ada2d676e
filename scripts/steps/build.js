import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { root, run, withProgress } from './run.js';

const webBuild = 'mobile/dist';
const sourceRecord = join(root, webBuild, '.sources');
const notSource =
  /(^|\/)(\.|node_modules$|dist$|test$|generated$|android$|ios$|expo-env\.)|\.tsbuildinfo$/;

function filesUnder(folder, leaveOut) {
  return readdirSync(join(root, folder), { withFileTypes: true }).flatMap((entry) => {
    const path = `${folder}/${entry.name}`;
    if (leaveOut?.test(path)) return [];
    return entry.isDirectory() ? filesUnder(path, leaveOut) : [path];
  });
}

function digestOfWebSources() {
  const sources = ['mobile', 'core/src'].flatMap((folder) => filesUnder(folder, notSource));
  const hash = createHash('sha256');
  for (const path of [...sources.sort(), 'package-lock.json', 'scripts/steps/build.js']) {
    hash.update(path).update(readFileSync(join(root, path)));
  }
  return hash.digest('hex');
}

/** Once here, at the best ratio, so that the server never compresses a file. */
async function precompress(path) {
  const file = join(root, path);
  const content = readFileSync(file);
  const [brotli, gzipped] = await Promise.all([
    promisify(brotliCompress)(content),
    promisify(gzip)(content, { level: 9 }),
  ]);
  writeFileSync(`${file}.br`, brotli);
  writeFileSync(`${file}.gz`, gzipped);
}

/** `options` go to `expo export`. */
export const exportWebApp = (options = []) =>
  withProgress('Building the web app', async () => {
    await run(`cd mobile && expo export --platform web ${options.join(' ')}`);
    await Promise.all(filesUnder(webBuild, /\.(png|jpg|webp|woff2)$/).map(precompress));
  });

/** Does nothing when the build was made from these same sources. */
export async function buildWebApp() {
  const digest = digestOfWebSources();
  if (existsSync(sourceRecord) && readFileSync(sourceRecord, 'utf8') === digest) return;
  await exportWebApp();
  writeFileSync(sourceRecord, digest);
}

/** One file with core inside it. The libraries stay outside, as the package's dependencies. */
export async function buildServer() {
  const { build } = await import('esbuild');
  await build({
    absWorkingDir: root,
    entryPoints: ['server/src/main.ts'],
    outfile: 'server/dist/main.js',
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    packages: 'external',
    alias: { '@dwj/core': './core/src' },
  });
}
