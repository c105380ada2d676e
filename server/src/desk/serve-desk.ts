import { idParams } from '@dwj/core/contract/fields';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { sendFile } from '../http/serve';
import { writeLog } from '../modules/audit/audit-log';
import { readPhoto } from '../modules/photos/queries';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { deskPrefix, type Page, type PageVisit } from './declare';
import { helperPage } from './pages/helper';
import { queuesPage } from './pages/queues';
import { parts } from './parts';
import { cookieSettings, noticeCookie } from './shell/cookies';
import type { Failure, Typed } from './shell/failure';
import { guardDesk } from './shell/guards';
import { runAction } from './shell/run-action';
import { pageSender } from './shell/send-page';
import { serveSignIn } from './shell/sign-in';
import { stylesheet } from './ui/stylesheet';

const pages: Page[] = [
  queuesPage(parts),
  helperPage(parts),
  ...parts.flatMap((part) => part.pages ?? []),
];
const actions = parts.flatMap((part) => part.actions ?? []);
const sendPage = pageSender(pages.filter((page) => page.menu));

function readAddress<Input>({ query, params }: FastifyRequest, input: z.ZodType<Input>) {
  const { data, error } = input.safeParse(Object.assign({}, query, params));
  if (error) throw new Refusal('not_found');
  return data;
}

/** The staff's pages. Register it under `deskPrefix`. */
export const serveDesk = (services: Services) => async (desk: FastifyInstance) => {
  const { db, clock } = services;
  await guardDesk(desk, services, sendPage);
  serveSignIn(desk, services, sendPage);

  function visitOf({ staff }: FastifyRequest): PageVisit {
    if (!staff) throw new Refusal('signed_out');
    const now = clock.now();
    const entry = { at: now, staffName: staff.name };
    return {
      ...{ services, db, now, staff },
      log: (action, logged) => writeLog(db, { ...entry, action }, logged),
    };
  }

  async function show(page: Page, reply: FastifyReply, failure?: Failure) {
    const input = page.input && readAddress(reply.request, page.input);
    const content = await page.render(visitOf(reply.request), input);
    return sendPage(reply, { title: page.title, content, failure });
  }

  for (const page of pages) {
    desk.get(page.path, (_request, reply) => show(page, reply));

    // A form posts to its own page, so that a refusal can show that page again.
    desk.post<{ Body?: Typed }>(page.path, async (request, reply) => {
      const typed = request.body ?? {};
      const action = actions.find(({ name }) => name === typed._action);
      if (!action) throw new Refusal('not_found');
      const outcome = await runAction(visitOf(request), action, typed);
      if (outcome.failure) return show(page, reply, outcome.failure);
      if (outcome.file) {
        reply.header('content-disposition', `attachment; filename="${outcome.file.name}"`);
        return sendFile(reply, outcome.file);
      }
      return reply
        .setCookie(noticeCookie, outcome.notice, cookieSettings)
        .redirect(outcome.goTo === undefined ? request.url : deskPrefix + outcome.goTo, 303);
    });
  }

  desk.get('/photos/:id', async (request, reply) => {
    const photoId = readAddress(request, idParams).id;
    const { helperId, kind, file } = await readPhoto(services, photoId);
    if (kind === 'identity') await visitOf(request).log('view-id-photo', { helperId, photoId });
    return sendFile(reply, file);
  });

  desk.get('/desk.css', { config: { audience: 'open' } }, (_request, reply) =>
    reply.type('text/css').send(stylesheet)
  );
};
