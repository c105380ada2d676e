import type { Services } from '../../services';
import { sendMessage, type Draft } from '../chat/send-message';
import { supportThread } from '../chat/thread';
import { supportQueue } from './tables';

/** Writing again does not cost her her place in the queue. */
export const askSupport = (services: Services, helperId: string, draft: Draft) =>
  sendMessage(
    services,
    { ...draft, thread: supportThread(helperId), sender: 'helper' },
    (tx, { sentAt }) =>
      tx.insert(supportQueue).values({ helperId, waitingSince: sentAt }).onConflictDoNothing()
  );
