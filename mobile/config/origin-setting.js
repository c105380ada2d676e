// Plain JavaScript, because Metro's config reads it as well as the app.

/** @param {string | undefined} setting */
const tidyOrigin = (setting = '') => setting.trim().replace(/\/+$/, '');

/**
 * Tokens and addresses travel over it, so a release build takes nothing but https.
 * @param {string | undefined} setting
 */
function releaseOrigin(setting = '') {
  const origin = tidyOrigin(setting);
  if (/^https:\/\/[^\s/?#]+(\/\S*)?$/i.test(origin)) return origin;
  throw new Error(`EXPO_PUBLIC_API_URL must be an https address, but it is "${setting}".`);
}

module.exports = { releaseOrigin, tidyOrigin };
