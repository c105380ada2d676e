import type { FastifyError, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { Refusal } from '../../refusal';
import { deskPrefix } from '../declare';
import { csrfCookie } from './cookies';
import { toFailure, type Typed } from './failure';

// A form that outlives its session is never acted on. It is kept through the next sign-in and then
// shown again, filled in, for staff to send.

/** Browsers leave this cookie off another site's POST, so a stranger cannot fill in a form. */
export const isOwnForm = ({ method, cookies }: FastifyRequest) =>
  method === 'POST' && Boolean(cookies[csrfCookie]);

export const isStaleToken = ({ code }: FastifyError | Refusal) => code?.startsWith('FST_CSRF');

export const notSent = (typed: Typed) => toFailure(new Refusal('form_expired'), typed);

export const packForm = (page: string, typed: Typed) =>
  String(new URLSearchParams({ ...typed, _page: page }));

const deskPage = z.string().regex(new RegExp(`^${deskPrefix}/[!-~]*$`));

/** Gives nothing unless the form belongs to a page of the desk. */
export function unpackForm(packed?: string | null) {
  const typed: Typed = Object.fromEntries(new URLSearchParams(packed ?? ''));
  const page = deskPage.safeParse(typed._page).data;
  return page ? { page, typed } : undefined;
}
