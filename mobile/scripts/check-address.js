const { releaseOrigin } = require('../config/origin-setting');

/**
 * Stops a release bundle for phones whose app would stop at launch. Gradle and Xcode bundle with
 * `expo export:embed`. A plain `expo export` with no address installs nowhere, so it may go on.
 */
module.exports = function checkAddress({ dev, platform, address, argv }) {
  if (dev || !['android', 'ios'].includes(platform)) return;
  if (address || argv.includes('export:embed')) releaseOrigin(address);
};
