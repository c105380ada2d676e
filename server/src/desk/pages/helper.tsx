import { idParams } from '@dwj/core/contract/fields';
import type { Language } from '@dwj/core/contract/me';
import { formatPhone } from '@dwj/core/rules/phone';
import { eq } from 'drizzle-orm';
import { agents } from '../../modules/agents/tables';
import { helpers } from '../../modules/helpers/tables';
import { found } from '../../refusal';
import { page, type DeskPart } from '../declare';
import { Facts, formatWhen, Link, nameOf, Note, Section } from '../ui/content';

const languageNames: Record<Language, string> = {
  en: 'English',
  zu: 'isiZulu',
  xh: 'isiXhosa',
  af: 'Afrikaans',
};
const weekdayNames = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

/** Her home is for distances only, so even staff do not see it. */
export const helperPage = (parts: DeskPart[]) =>
  page({
    path: '/helpers/:id',
    title: 'Helper',
    input: idParams,
    async render(visit, { id }) {
      const { helper, agentName } = await visit.db
        .select({ helper: helpers, agentName: agents.name })
        .from(helpers)
        .leftJoin(agents, eq(agents.id, helpers.registeredByAgentId))
        .where(eq(helpers.id, id))
        .then(found);
      const sections = await Promise.all(
        parts
          .flatMap((part) => part.helperSections ?? [])
          .map(async ({ title, render }) => ({ title, content: await render(visit, helper) }))
      );
      return (
        <>
          {helper.deletedAt && (
            <Note tone="warning">She deleted this account on {formatWhen(helper.deletedAt)}.</Note>
          )}
          <Section title={nameOf(helper)}>
            <Facts
              of={{
                Cellphone: helper.phone && formatPhone(helper.phone),
                Language: languageNames[helper.language],
                Skills: helper.skills.join(', '),
                Travels: `Up to ${helper.radiusKm} km`,
                Hours:
                  helper.availability
                    .map(
                      ({ weekday, start, end }) => `${weekdayNames[weekday - 1]} ${start}–${end}`
                    )
                    .join(', ') || 'None set, so she gets no offers',
                Joined: formatWhen(helper.createdAt),
                'Registered by': agentName,
              }}
            />
            <Link to={`/log?helperId=${id}`}>What staff did on this account</Link>
          </Section>
          {sections.map(
            ({ title, content }) =>
              content && (
                <Section key={title} title={title}>
                  {content}
                </Section>
              )
          )}
        </>
      );
    },
  });
