import { and, eq, gt } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import type { Services } from '../../services';
import { sendMessage } from '../chat/send-message';
import { messages } from '../chat/tables';
import { supportThread } from '../chat/thread';
import { lockHelper } from '../helpers/queries';
import { supportQueue } from './tables';

/** She stays in the queue if she wrote after `seenSeq`, the last message that staff had read. */
export const leaveQueue = (db: Database, helperId: string, seenSeq: number) =>
  db.transaction(async (tx) => {
    await lockHelper(tx, helperId);
    const fromHer = and(eq(messages.threadId, helperId), eq(messages.sender, 'helper'));
    if (await tx.$count(messages, and(fromHer, gt(messages.seq, seenSeq)))) return false;
    await tx.delete(supportQueue).where(eq(supportQueue.helperId, helperId));
    return true;
  });

interface Answer {
  text: string;
  seenSeq: number;
}

export const answerHelper = (services: Services, helperId: string, { seenSeq, ...draft }: Answer) =>
  sendMessage(services, { ...draft, thread: supportThread(helperId), sender: 'support' }, (tx) =>
    leaveQueue(tx, helperId, seenSeq)
  );
