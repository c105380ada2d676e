import type { Message, MessagePage } from '@dwj/core/contract/messages';

/** What the phone knows of a thread. News from the socket fills only part of it. */
export type Transcript = Pick<MessagePage, 'messages'> & Partial<MessagePage>;

/** Pages and socket events may arrive in any order, or twice, and still give the same result. */
export function mergeTranscripts(known: Transcript | undefined, news: Transcript): Transcript {
  const bySeq = new Map([...news.messages, ...(known?.messages ?? [])].map((m) => [m.seq, m]));
  return {
    messages: [...bySeq.values()].sort((a, b) => a.seq - b.seq),
    // A closed thread never opens again.
    readOnly: known?.readOnly || news.readOnly,
    readOnlyAfter: news.readOnlyAfter ?? known?.readOnlyAfter,
  };
}

/** The last message before the first gap, which is where catching up starts. */
export const endOfUnbrokenRun = (messages: Message[]) =>
  messages.find(({ seq }, place) => messages[place + 1]?.seq !== seq + 1)?.seq;
