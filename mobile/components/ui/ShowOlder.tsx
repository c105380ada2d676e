import { useTranslation } from 'react-i18next';
import { ActionButton } from './ActionButton';
import { FieldError } from './TextField';

type OlderPages = { hasMore: boolean; busy: boolean; failure?: string; showMore: () => void };

/** The foot of a history list. */
export function ShowOlder({ older }: { older: OlderPages }) {
  const { t } = useTranslation();
  if (!older.hasMore) return null;
  return (
    <>
      <FieldError message={older.failure} />
      <ActionButton
        variant="secondary"
        label={t('common.showOlder')}
        busy={older.busy}
        onPress={older.showMore}
      />
    </>
  );
}
