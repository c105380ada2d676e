import { deskPrefix } from '../declare';

export const sessionCookie = 'desk_session';
/** Carries an action's notice across its redirect. */
export const noticeCookie = 'desk_notice';

export const cookieSettings = {
  path: deskPrefix,
  httpOnly: true,
  sameSite: 'lax',
  secure: 'auto',
} as const;
