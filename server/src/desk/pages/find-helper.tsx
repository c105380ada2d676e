import { id } from '@dwj/core/contract/fields';
import { formatPhone, normalisePhone } from '@dwj/core/rules/phone';
import { and, desc, eq, isNull } from 'drizzle-orm';
import { fullName, helpers } from '../../modules/helpers/tables';
import { page, type DeskPart } from '../declare';
import { holdsWords, searchInput } from '../search';
import { formatDay, HelperLink, Table } from '../ui/content';
import { Search } from '../ui/forms';
import { IdStatus } from './id-checks';

const mostListed = 50;

function matching(typed: string) {
  if (id.safeParse(typed).success) return eq(helpers.id, typed);
  const phone = normalisePhone(typed);
  if (phone) return eq(helpers.phone, phone);
  return and(isNull(helpers.deletedAt), holdsWords(fullName, typed));
}

const findPage = page({
  path: '/helpers',
  title: 'Find a helper',
  menu: 'Helpers',
  input: searchInput,
  async render({ db }, { q }) {
    const rows = await db
      .select()
      .from(helpers)
      .where(matching(q))
      .orderBy(desc(helpers.createdAt))
      .limit(mostListed);
    return (
      <>
        <Search label="Cellphone number or name" value={q} />
        <Table
          rows={rows}
          empty="No helper matches. Try her whole number, or part of her name."
          columns={{
            Name: (helper) => <HelperLink helper={helper} />,
            Cellphone: ({ phone }) => phone && formatPhone(phone),
            'ID check': ({ verification }) => <IdStatus status={verification} />,
            Joined: ({ createdAt }) => formatDay(createdAt),
          }}
        />
        {rows.length === mostListed && <p>These are the newest {mostListed}. Search for others.</p>}
      </>
    );
  },
});

export const findHelperPart: DeskPart = { pages: [findPage] };
