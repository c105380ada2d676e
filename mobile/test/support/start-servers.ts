import { join } from 'node:path';
import { startStandIn } from '../../../e2e/support/start-stand-in';
import generateAssets from '../../scripts/generate-assets';

/** One stand-in for each worker, so that a test has the clock to itself. */
export default async function startServers({ maxWorkers }) {
  const starting = Array.from({ length: maxWorkers }, () =>
    startStandIn(join(__dirname, '../../..'))
  );
  generateAssets();
  globalThis.standIns = await Promise.all(starting);
  process.env.STAND_IN_ORIGINS = globalThis.standIns.map(({ origin }) => origin).join(' ');
}
