import { resolve, sep } from 'node:path';
import { buildServer, buildWebApp } from './steps/build.js';
import { install } from './steps/install.js';
import { exitWith, root } from './steps/run.js';

// npm runs this to pack, to install from git, and after each install in a clone. The last needs no
// build: `npm start` and `npm test` make theirs.
const { npm_command: command, INIT_CWD: calledFrom = root } = process.env;
const isPacking = ['pack', 'publish'].includes(command);
const isInClone = (resolve(calledFrom) + sep).startsWith(root);

if (isPacking || !isInClone) await install().then(buildWebApp).then(buildServer).catch(exitWith);
