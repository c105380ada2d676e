import type { MessagePage } from '@dwj/core/contract/messages';
import { photoIdIn } from '@dwj/core/contract/sending';
import { formatWhen, Link, Photo, Quote } from '../ui/content';

const senderNames = { helper: 'Helper', household: 'Household', support: 'Support' };

/** `path` is the page that shows it, which must take `?before=`. */
export function Transcript({ page: { messages }, path }: { page: MessagePage; path: string }) {
  const firstSeq = messages[0]?.seq;
  if (firstSeq === undefined) return <p className="muted">No messages.</p>;
  return (
    <>
      {firstSeq > 1 && <Link to={`${path}?before=${firstSeq}`}>Earlier messages</Link>}
      {messages.map(({ seq, sender, sentAt, jobId, text, photoUrl }) => (
        <div key={seq}>
          <small>
            <strong>{senderNames[sender]}</strong>, {formatWhen(sentAt)}{' '}
            {jobId && <Link to={`/jobs/${jobId}`}>About this job</Link>}
          </small>
          {text && <Quote>{text}</Quote>}
          {photoUrl && <Photo id={photoIdIn(photoUrl)} caption="Photo" />}
        </div>
      ))}
    </>
  );
}
