// Packs the face counter, its engine and its weights into one file that needs no network.
// Unlike Metro, esbuild embeds binary files and drops the unused parts of TensorFlow.js.
import { buildSync } from 'esbuild';
import { dirname, join } from 'node:path';

const folderOf = (library: string) => dirname(require.resolve(library));

buildSync({
  entryPoints: [join(__dirname, '../services/device/faces/blazeface.ts')],
  outfile: join(__dirname, '../assets/generated/face-counter.js'),
  alias: {
    'face-model': join(folderOf('@vladmandic/human'), '../models'),
    'face-engine': folderOf('@tensorflow/tfjs-backend-wasm'),
  },
  loader: { '.bin': 'binary', '.wasm': 'binary' },
  bundle: true,
  minify: true,
  format: 'esm',
  target: 'es2020',
  legalComments: 'linked',
});
