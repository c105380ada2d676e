import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';

/** scrypt's N. With r = 8 and p = 5, a guess takes 16 MB and five passes over it. */
const passwordCost = 2 ** 14;

const stretch = (password: string, salt: string, cost: number) =>
  new Promise<Buffer>((resolve, reject) => {
    scrypt(password.normalize('NFKC'), salt, 32, { N: cost, r: 8, p: 5 }, (error, key) =>
      error ? reject(error) : resolve(key)
    );
  });

export async function hashPassword(password: string, cost = passwordCost) {
  const salt = randomBytes(16).toString('hex');
  return [cost, salt, (await stretch(password, salt, cost)).toString('hex')].join(':');
}

/** With no stored hash it takes as long, so that timing does not tell which names exist. */
export async function isRightPassword(password: string, stored?: string | null) {
  const [cost = passwordCost, salt = '', hash] = stored?.split(':') ?? [];
  const key = await stretch(password, salt, Number(cost));
  return hash !== undefined && timingSafeEqual(key, Buffer.from(hash, 'hex'));
}
