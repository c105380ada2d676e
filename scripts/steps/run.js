// The scripts in this folder run before anything is installed, so they are plain JavaScript.
import { spawn } from 'node:child_process';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('../..', import.meta.url));

const progressEveryMs = 15_000;

/** A failure whose message says all there is to say. */
export class StepFailure extends Error {}

/** Runs a shell command in the project and resolves to what it printed. */
export function run(command) {
  const PATH = [join(root, 'node_modules/.bin'), process.env.PATH].join(delimiter);
  const child = spawn(command, {
    shell: true,
    cwd: root,
    env: { ...process.env, PATH, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  }
  return new Promise((resolve, reject) => {
    child.on('error', reject).on('close', (code) => {
      if (code === 0) resolve(output);
      else reject(new StepFailure(`${output.trimEnd()}\n\n"${command}" failed.`));
    });
  });
}

/** Progress goes to standard error, because `npm pack` answers on standard output. */
export async function withProgress(title, work) {
  const startedAt = Date.now();
  const say = (news) => console.error(`${title}: ${news}`);
  const seconds = () => `${Math.round((Date.now() - startedAt) / 1000)} s`;
  say('started');
  const ticks = setInterval(() => say(`still going, ${seconds()}`), progressEveryMs);
  try {
    const result = await work();
    say(`done in ${seconds()}`);
    return result;
  } catch (error) {
    say(`FAILED after ${seconds()}`);
    throw error;
  } finally {
    clearInterval(ticks);
  }
}

export function exitWith(error) {
  console.error(error instanceof StepFailure ? error.message : error);
  process.exit(1);
}
