import { availableParallelism } from 'node:os';
import { buildWebApp } from './steps/build.js';
import { install } from './steps/install.js';
import { chromium, ensurePrograms, postgres } from './steps/programs.js';
import { exitWith, run, StepFailure, withProgress } from './steps/run.js';

// Longest first. Each of these keeps about one core busy.
const codeChecks = {
  // Metro writes generated files, so only one export runs at a time.
  bundles: {
    before: buildWebApp,
    command: 'cd mobile && expo export --platform android --platform ios --output-dir .expo/phones',
  },
  lint: { command: 'npm run -s lint' },
  types: { command: 'npm run -s types' },
  format: { command: 'prettier --check .' },
};

// Each of these keeps about two cores busy.
const suites = {
  browser: { needs: chromium, before: buildWebApp, command: 'npm run -s test:browser' },
  server: { needs: postgres, command: 'vitest run --project core --project server' },
  screens: { command: 'npm run -s test:screens' },
  faults: { needs: postgres, command: 'vitest run --project faults' },
};

const steps = { ...codeChecks, ...suites };
const chosen = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(steps);
const failures = [];

async function runStep(name) {
  const { before, command } = steps[name];
  try {
    await before?.();
    const output = await withProgress(name, () => run(command));
    if (name in suites) console.log(output.trimEnd().split('\n').slice(-6).join('\n'));
  } catch (error) {
    console.log(error.message);
    failures.push(name);
  }
}

async function runInLanes(group, laneCount) {
  const waiting = Object.keys(group).filter((name) => chosen.includes(name));
  async function lane() {
    while (waiting.length > 0) await runStep(waiting.shift());
  }
  await Promise.all(Array.from({ length: Math.max(1, laneCount) }, lane));
}

async function setUp() {
  const unknown = chosen.find((name) => !Object.hasOwn(steps, name));
  if (unknown) {
    throw new StepFailure(`"${unknown}" is not one of: ${Object.keys(steps).join(', ')}.`);
  }
  const programs = new Set(chosen.flatMap((name) => steps[name].needs ?? []));
  await Promise.all([install(), ensurePrograms([...programs])]);
}

await setUp().catch(exitWith);
await runInLanes(codeChecks, availableParallelism());
await runInLanes(suites, Math.floor(availableParallelism() / 2));

if (failures.length > 0) console.log(`\nFailed: ${failures.join(', ')}`);
console.log(`steps: ${chosen.length - failures.length} passed, ${failures.length} failed`);
process.exitCode = failures.length > 0 ? 1 : 0;
