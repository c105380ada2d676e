import { STATUS_CODES } from 'node:http';
import cookie from '@fastify/cookie';
import csrfProtection from '@fastify/csrf-protection';
import formBody from '@fastify/formbody';
import helmet from '@fastify/helmet';
import type { FastifyError, FastifyInstance } from 'fastify';
import { Refusal } from '../../refusal';
import { deriveKey } from '../../secrets';
import type { Services } from '../../services';
import { deskPrefix } from '../declare';
import { findStaff, type StaffMember } from '../staff/sessions';
import { Link } from '../ui/content';
import { cookieSettings, formOwner, sessionCookie } from './cookies';
import type { SendPage } from './send-page';

declare module 'fastify' {
  interface FastifyRequest {
    /** Who is signed in at the desk. */
    staff: StaffMember | undefined;
  }
}

const ownOrigin = ["'self'"];
const none = ["'none'"];

function explain(error: FastifyError | Refusal, status: number) {
  if (status === 404) return 'There is nothing at this address.';
  if (status >= 500) return new Refusal('server_fault').message;
  return error.code.startsWith('FST_CSRF') ? new Refusal('form_expired').message : error.message;
}

/** What holds for every route under /desk. A route is closed unless its audience is "open". */
export async function guardDesk(desk: FastifyInstance, services: Services, sendPage: SendPage) {
  await desk.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: none,
        baseUri: none,
        frameAncestors: none,
        formAction: ownOrigin,
        imgSrc: ownOrigin,
        styleSrc: ownOrigin,
      },
    },
  });
  await desk.register(cookie);
  desk.removeAllContentTypeParsers();
  await desk.register(formBody, {
    parser: (body) => Object.fromEntries(new URLSearchParams(body)),
  });
  await desk.register(csrfProtection, {
    cookieOpts: cookieSettings,
    csrfOpts: { hmacKey: deriveKey(services.secret, 'desk-forms') },
    getUserInfo: formOwner,
  });

  desk.decorateRequest('staff');
  desk.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    request.staff = await findStaff(services, request.cookies[sessionCookie]);
    if (!request.staff && request.routeOptions.config.audience !== 'open') {
      return reply.redirect(`${deskPrefix}/sign-in`, 303);
    }
  });
  desk.addHook('preHandler', (request, reply, next) =>
    request.method === 'POST' ? desk.csrfProtection(request, reply, next) : next()
  );

  desk.setNotFoundHandler(() => {
    throw new Refusal('not_found');
  });
  desk.setErrorHandler((error: FastifyError | Refusal, request, reply) => {
    const status = error instanceof Refusal ? error.status : (error.statusCode ?? 500);
    if (status >= 500) request.log.error(error);
    return sendPage(reply.status(status), {
      title: STATUS_CODES[status] ?? 'Error',
      content: (
        <p>
          {explain(error, status)} <Link to="">Go to the queues</Link>
        </p>
      ),
    });
  });
}
