import type { FastifyInstance } from 'fastify';
import { addressOf } from '../../limits/address';
import { Refusal } from '../../refusal';
import type { Services } from '../../services';
import { deskPrefix } from '../declare';
import { signInStaff, signOutStaff } from '../staff/sessions';
import { Field, Form } from '../ui/forms';
import { cookieSettings, sessionCookie } from './cookies';
import { toFailure, type Typed } from './failure';
import type { SendPage } from './send-page';

const open = { config: { audience: 'open' } } as const;

const signInPage = {
  title: 'Sign in',
  content: (
    <Form action={{ name: 'sign-in' }} submit="Sign in">
      <Field name="name" label="Name" autoComplete="username" />
      <Field name="password" label="Password" type="password" autoComplete="current-password" />
    </Form>
  ),
};

export function serveSignIn(desk: FastifyInstance, services: Services, sendPage: SendPage) {
  desk.get('/sign-in', open, (_request, reply) => sendPage(reply, signInPage));

  desk.post<{ Body?: Typed }>('/sign-in', open, async (request, reply) => {
    const { name = '', password = '', ...typed } = request.body ?? {};
    try {
      const token = await signInStaff(services, { name, password }, addressOf(request));
      return reply.setCookie(sessionCookie, token, cookieSettings).redirect(deskPrefix, 303);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return sendPage(reply, { ...signInPage, failure: toFailure(error, { ...typed, name }) });
    }
  });

  desk.post('/sign-out', async ({ cookies, staff }, reply) => {
    if (staff) await signOutStaff(services, staff, cookies[sessionCookie]);
    return reply.clearCookie(sessionCookie, cookieSettings).redirect(`${deskPrefix}/sign-in`, 303);
  });
}
