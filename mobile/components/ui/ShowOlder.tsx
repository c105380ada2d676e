import { useTranslation } from 'react-i18next';
import type { OlderPages } from '~/hooks/useOlderPages';
import { ActionButton } from './ActionButton';
import { FieldError } from './TextField';

/** The foot of a history list. */
export function ShowOlder({ older }: { older: OlderPages<unknown> }) {
  const { t } = useTranslation();
  if (!older.hasMore) return null;
  return (
    <>
      <FieldError message={older.failure} />
      <ActionButton
        variant="secondary"
        label={t('jobs.showOlder')}
        busy={older.busy}
        onPress={older.showMore}
      />
    </>
  );
}
