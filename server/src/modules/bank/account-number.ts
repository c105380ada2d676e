import { decrypt, encrypt } from '../../encryption';

export const encryptAccountNumber = (secret: string, accountNumber: string) => ({
  encryptedNumber: encrypt(secret, 'bank-numbers', Buffer.from(accountNumber)),
  lastFour: accountNumber.slice(-4),
});

export const decryptAccountNumber = (secret: string, encryptedNumber: Uint8Array) =>
  decrypt(secret, 'bank-numbers', encryptedNumber).toString();
