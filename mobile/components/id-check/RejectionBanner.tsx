import type { IdCheck } from '@dwj/core/contract/verification';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Banner } from '~/components/ui/Banner';

type RejectionBannerProps = { check: IdCheck; canEditName?: boolean };

export function RejectionBanner({ check, canEditName }: RejectionBannerProps) {
  const { t } = useTranslation();
  const { rejectReason, rejectNote, triesLeft } = check;
  if (!rejectReason) return null;
  const lines = [
    t(`joining.id.reasons.${rejectReason}`),
    rejectNote,
    triesLeft > 0 && t('joining.id.triesLeft', { tries: triesLeft }),
  ];
  const editName = {
    label: t('joining.id.editName'),
    onPress: () => router.push('/account/profile'),
  };
  return (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      title={t('joining.id.rejected')}
      message={lines.filter(Boolean).join('\n')}
      action={canEditName && rejectReason === 'name_differs' ? editName : undefined}
    />
  );
}
