import type { Services } from './services';

/** Timed work over stored state. It must be safe to repeat, in many processes at once. */
export type Sweep = (services: Services) => Promise<unknown>;

const sweepEveryMs = 30_000;

/** Runs the sweeps in order. One that fails does not hold back the rest. */
export function createSweeper(
  sweeps: readonly Sweep[],
  services: Services,
  onFault: (error: unknown) => void
) {
  let lastRun = Promise.resolve();
  let timer: NodeJS.Timeout | undefined;

  const run = () =>
    (lastRun = lastRun.then(async () => {
      for (const sweep of sweeps) await sweep(services).catch(onFault);
    }));

  function start() {
    const thisTimer = (timer = setTimeout(() => {
      void run().then(() => timer === thisTimer && start());
    }, sweepEveryMs));
  }

  return {
    run,
    start() {
      void run();
      start();
    },
    stop() {
      clearTimeout(timer);
      timer = undefined;
      return lastRun;
    },
  };
}
