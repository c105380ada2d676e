import { createHash, hkdfSync, randomBytes } from 'node:crypto';

/** Each use of the operator's secret gets a 32-byte key of its own. */
export const deriveKey = (secret: string, use: string) =>
  Buffer.from(hkdfSync('sha256', secret, '', use, 32));

export const randomToken = () => randomBytes(24).toString('base64url');

/** Tokens are long and random, so a fast hash is enough to make a stolen table useless. */
export const hashToken = (token: string) => createHash('sha256').update(token).digest('base64url');
