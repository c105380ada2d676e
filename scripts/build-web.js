import { exportWebApp } from './steps/build.js';
import { install } from './steps/install.js';
import { exitWith } from './steps/run.js';

await install()
  .then(() => exportWebApp(process.argv.slice(2)))
  .catch(exitWith);
