import { page, type DeskPart, type Waiting } from '../declare';
import { Badge, Columns, formatWhen, Link, Section } from '../ui/content';

const shownAtFirst = 5;
const mostListed = 200;

const List = ({ items }: { items: Waiting[] }) => (
  <ul className="queue">
    {items.map(({ text, path, since }) => (
      <li key={path}>
        <Link to={path}>{text}</Link>
        <small>Since {formatWhen(since)}</small>
      </li>
    ))}
  </ul>
);

const Queue = ({ title, items }: { title: string; items: Waiting[] }) => (
  <Section title={title}>
    <p>
      <Badge tone="warning">
        {items.length > mostListed ? `Over ${mostListed}` : items.length} waiting
      </Badge>
    </p>
    <List items={items.slice(0, shownAtFirst)} />
    {items.length > shownAtFirst && (
      <details>
        <summary>Show more</summary>
        <List items={items.slice(shownAtFirst, mostListed)} />
      </details>
    )}
  </Section>
);

export const queuesPage = (parts: DeskPart[]) =>
  page({
    path: '/',
    title: 'Waiting work',
    menu: 'Queues',
    async render(visit) {
      const warnings = await Promise.all(parts.map(async (part) => part.warning?.(visit)));
      const queues = await Promise.all(
        parts
          .flatMap((part) => part.queues ?? [])
          .map(async ({ title, list }) => ({ title, items: await list(visit, mostListed + 1) }))
      );
      const clear = queues.filter(({ items }) => items.length === 0);
      return (
        <>
          {warnings}
          <Columns>
            {queues.map(
              (queue) => queue.items.length > 0 && <Queue key={queue.title} {...queue} />
            )}
          </Columns>
          {clear.length > 0 && (
            <p className="muted">Nothing waits in: {clear.map(({ title }) => title).join(' · ')}</p>
          )}
        </>
      );
    },
  });
