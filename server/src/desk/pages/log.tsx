import { id } from '@dwj/core/contract/fields';
import { z } from 'zod';
import { readLog } from '../../modules/audit/audit-log';
import { page, type DeskPart } from '../declare';
import { formatWhen, Link, Table } from '../ui/content';

const perPage = 100;

const logPage = page({
  path: '/log',
  title: 'What staff did',
  menu: 'Log',
  input: z.object({ helperId: id.optional(), before: z.coerce.number().int().optional() }),
  async render({ db }, only) {
    const rows = await readLog(db, only, perPage);
    const last = rows[perPage - 1];
    const sameHelper = only.helperId ? `&helperId=${only.helperId}` : '';
    return (
      <>
        <Table
          rows={rows}
          empty="Nothing has been logged."
          columns={{
            When: (entry) => formatWhen(entry.at),
            Who: (entry) => entry.staffName,
            Action: (entry) => entry.action,
            Helper: ({ helperId }) =>
              helperId && <Link to={`/helpers/${helperId}`}>{helperId.slice(0, 8)}</Link>,
            Details: (entry) =>
              Object.entries(entry.details).map(([name, value]) => (
                <small key={name}>{`${name}: ${value} `}</small>
              )),
          }}
        />
        {last && <Link to={`/log?before=${last.id}${sameHelper}`}>Older entries</Link>}
      </>
    );
  },
});

export const logPart: DeskPart = { pages: [logPage] };
