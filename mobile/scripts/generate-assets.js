const { execFileSync } = require('node:child_process');

// Each of these writes into assets/generated/, which is not committed.
const generators = ['subset-icons.mts', 'build-places.ts', 'bundle-face-counter.ts'];

/** Metro's config is synchronous, so the generators run as child processes. Jest calls this too. */
module.exports = function generateAssets() {
  for (const script of generators) {
    execFileSync(process.execPath, ['--import', 'tsx', script], {
      cwd: __dirname,
      stdio: 'inherit',
    });
  }
};
