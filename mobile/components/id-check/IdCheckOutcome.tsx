import type { IdCheck } from '@dwj/core/contract/verification';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '~/components/ui/EmptyState';
import { RejectionBanner } from './RejectionBanner';

const icons = {
  Pending: 'timer-sand',
  Approved: 'check-decagram-outline',
  Rejected: 'face-agent',
} as const;

/** A check that takes no photos now: it is waiting, approved, or out of tries. */
export function IdCheckOutcome({ check }: { check: IdCheck }) {
  const { t } = useTranslation();
  if (check.status === 'None') return null;
  return (
    <>
      <RejectionBanner check={check} />
      <EmptyState
        icon={icons[check.status]}
        title={t(`joining.id.outcomes.${check.status}.title`)}
        message={t(`joining.id.outcomes.${check.status}.message`)}
      />
    </>
  );
}
