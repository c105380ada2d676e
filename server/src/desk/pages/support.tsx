import { id, idParams } from '@dwj/core/contract/fields';
import { messageRange, messageText, typedSeq } from '@dwj/core/contract/messages';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { listMessages } from '../../modules/chat/queries';
import { supportThread } from '../../modules/chat/thread';
import { readHelper } from '../../modules/helpers/queries';
import { answerHelper, leaveQueue } from '../../modules/support/answer-helper';
import { supportQueue } from '../../modules/support/tables';
import { action, page, type DeskPart } from '../declare';
import { helperQueue } from '../helper-queue';
import { HelperLink, Link, Section } from '../ui/content';
import { Field, Form } from '../ui/forms';
import { Transcript } from './transcript';

const threadAsSeen = z.object({ helperId: id, seenSeq: typedSeq });

const answer = action({
  name: 'answer-support',
  input: threadAsSeen.extend({ text: messageText }),
  async run({ services }, { helperId, ...reply }) {
    await answerHelper(services, helperId, reply);
    return { log: { helperId }, notice: 'Your message was sent.' };
  },
});

const needsNoAnswer = action({
  name: 'close-support',
  input: threadAsSeen,
  async run({ db }, { helperId, seenSeq }) {
    const hasLeft = await leaveQueue(db, helperId, seenSeq);
    const notice = hasLeft ? 'Taken off the queue.' : 'She has written again, so she still waits.';
    return { log: { helperId }, notice };
  },
});

const threadPage = page({
  path: '/support/:id',
  title: 'Support thread',
  input: idParams.extend(messageRange.shape),
  async render({ db, now }, { id: helperId, ...range }) {
    const helper = await readHelper(db, helperId);
    const path = `/support/${helper.id}`;
    const thread = await listMessages(db, supportThread(helper.id), range, now);
    const isWaiting = (await db.$count(supportQueue, eq(supportQueue.helperId, helper.id))) > 0;
    const hidden = { helperId: helper.id, seenSeq: thread.messages.at(-1)?.seq ?? 0 };
    return (
      <>
        <Section title="Messages">
          <p>
            With <HelperLink helper={helper} />
          </p>
          <Transcript page={thread} path={path} />
          <p>
            <Link to={path}>Look for new messages</Link>
          </p>
        </Section>
        <Section title="Write to her">
          <Form action={answer} submit="Send" hidden={hidden}>
            <Field name="text" label="Message" rows={4} />
          </Form>
          {isWaiting && (
            <Form action={needsNoAnswer} submit="No answer needed" tone="plain" hidden={hidden} />
          )}
        </Section>
      </>
    );
  },
});

const queue = helperQueue({
  title: 'Support messages',
  table: supportQueue,
  since: supportQueue.waitingSince,
  describe: ({ name, helperId }) => ({
    text: `${name} waits for an answer`,
    path: `/support/${helperId}`,
  }),
});

export const supportPart: DeskPart = {
  pages: [threadPage],
  actions: [answer, needsNoAnswer],
  queues: [queue],
  helperSections: [
    {
      title: 'Support',
      render: (_visit, helper) =>
        !helper.deletedAt && <Link to={`/support/${helper.id}`}>Read or write messages</Link>,
    },
  ],
};
