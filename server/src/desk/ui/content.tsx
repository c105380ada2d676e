import { localTime, toClockTime, type Instant } from '@dwj/core/rules/local-time';
import { formatPhone } from '@dwj/core/rules/phone';
import type { ComponentChildren } from 'preact';
import { deskPrefix } from '../declare';

type Children = { children?: ComponentChildren };
type Tone = 'good' | 'warning' | 'bad';

const dayNames = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'Africa/Johannesburg',
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});

/** "Mon 11 Jan 2027". Every time at the desk is South African. */
export const formatDay = (at: Instant) => dayNames.format(new Date(at)).replace(',', '');
export const formatTime = (at: Instant) => toClockTime(localTime(at).minuteOfDay);
export const formatWhen = (at: Instant) => `${formatDay(at)}, ${formatTime(at)}`;

interface Named {
  id: string;
  firstName: string;
  surname: string;
  phone?: string | null;
}

export const nameOf = ({ firstName, surname, phone }: Omit<Named, 'id'>) =>
  `${firstName} ${surname}`.trim() || (phone ? formatPhone(phone) : 'Unnamed account');

/** `to` is under /desk. */
export const Link = ({ to, children }: { to: string } & Children) => (
  <a href={deskPrefix + to}>{children}</a>
);

export const HelperLink = ({ helper }: { helper: Named }) => (
  <Link to={`/helpers/${helper.id}`}>{nameOf(helper)}</Link>
);

export const Section = ({ title, children }: { title: string } & Children) => (
  <section>
    <h2>{title}</h2>
    {children}
  </section>
);

/** Side by side, where there is room. */
export const Columns = ({ children }: Children) => <div className="columns">{children}</div>;

export const Note = ({ tone, children }: { tone: Tone } & Children) => (
  <p className={`note ${tone}`}>{children}</p>
);

export const Badge = ({ tone, children }: { tone?: Tone } & Children) => (
  <span className={`badge ${tone ?? ''}`}>{children}</span>
);

/** What someone wrote, with its line breaks. */
export const Quote = ({ children }: Children) => <p className="quote">{children}</p>;

/** Labels with their values. One with no value is left out. */
export const Facts = ({ of }: { of: Record<string, ComponentChildren> }) => (
  <dl>
    {Object.entries(of)
      .filter(([, value]) => value || value === 0)
      .map(([label, value]) => (
        <div key={label}>
          <dt>{label}</dt>
          <dd>{value}</dd>
        </div>
      ))}
  </dl>
);

interface TableProps<Row> {
  rows: Row[];
  /** Each heading with what its cells show. */
  columns: Record<string, (row: Row) => ComponentChildren>;
  /** Shown when there are no rows. */
  empty: string;
}

export function Table<Row>({ rows, columns, empty }: TableProps<Row>) {
  if (rows.length === 0) return <p className="muted">{empty}</p>;
  return (
    <div className="table" tabIndex={0}>
      <table>
        <thead>
          <tr>
            {Object.keys(columns).map((heading) => (
              <th key={heading}>{heading}</th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row, place) => (
            <tr key={place}>
              {Object.entries(columns).map(([heading, cell]) => (
                <td key={heading}>{cell(row)}</td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}

/** A click opens it at full size. */
export const Photo = ({ id, caption }: { id: string; caption: string }) => (
  <figure>
    <Link to={`/photos/${id}`}>
      <img src={`${deskPrefix}/photos/${id}`} alt={`${caption}: open at full size`} />
    </Link>
    <figcaption>{caption}</figcaption>
  </figure>
);
