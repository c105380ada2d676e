// Plain JavaScript, because Metro's config reads it as well as the app.

/**
 * Tokens and addresses travel over it, so a release build takes nothing but https.
 * @param {string | undefined} setting
 */
exports.releaseOrigin = (setting = '') => {
  const origin = setting.trim().replace(/\/+$/, '');
  if (/^https:\/\/[^\s/?#]+(\/\S*)?$/i.test(origin)) return origin;
  throw new Error(`EXPO_PUBLIC_API_URL must be an https address, but it is "${setting}".`);
};
