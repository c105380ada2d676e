import { z } from 'zod';
import { endpoint } from './endpoint';
import { done, oneTimeCode, phone } from './fields';

export const resendAfterSeconds = 60;

export const codeSent = z.object({ resendAfterSeconds: z.int() });

const tokens = z.object({ accessToken: z.string(), refreshToken: z.string() });
const refreshToken = z.object({ refreshToken: z.string().min(1).max(200) });

export const signInEndpoints = {
  sendCode: endpoint({
    method: 'POST',
    path: '/auth/code',
    audience: 'open',
    summary: 'Send a sign-in code by SMS',
    body: z.object({ phone }),
    answer: codeSent,
  }),
  verify: endpoint({
    method: 'POST',
    path: '/auth/verify',
    audience: 'open',
    summary: 'Trade a code for tokens; a new number gets a blank account',
    body: z.object({ phone, code: oneTimeCode }),
    answer: tokens.extend({ role: z.enum(['helper', 'agent']) }),
  }),
  refresh: endpoint({
    method: 'POST',
    path: '/auth/refresh',
    audience: 'open',
    summary: 'Trade a refresh token for new tokens',
    body: refreshToken,
    answer: tokens,
  }),
  signOut: endpoint({
    method: 'POST',
    path: '/auth/sign-out',
    audience: 'open',
    summary: 'End the sign-in that this refresh token belongs to',
    body: refreshToken,
    answer: done,
  }),
};
