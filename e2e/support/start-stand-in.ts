import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';

/** Starts the real server on an in-memory database and a free port. */
export async function startStandIn(projectRoot: string) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/src/main.ts', 'stand-in'], {
    cwd: projectRoot,
    env: { ...process.env, PORT: '0', STAND_IN_DATABASE_URL: undefined },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const stop = () => void child.kill();
  process.once('exit', stop);

  const origin = await new Promise<string>((resolve, reject) => {
    child.once('exit', (code) => reject(new Error(`The stand-in ended with code ${code}.`)));
    createInterface(child.stdout).on('line', (line) => {
      const address = /listening on (\S+)/.exec(line)?.[1];
      if (address) resolve(address);
    });
  });
  return { origin, stop };
}
