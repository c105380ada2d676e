import { buildServer, buildWebApp } from './steps/build.js';
import { install } from './steps/install.js';
import { exitWith } from './steps/run.js';

await install().then(buildWebApp).then(buildServer).catch(exitWith);

// In this process, so that it reads our arguments and signals reach it.
await import('../server/dist/main.js');
