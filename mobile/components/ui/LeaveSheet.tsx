import { useTranslation } from 'react-i18next';
import type { LeaveGuard } from '~/hooks/useLeaveGuard';
import { ConfirmSheet } from './ConfirmSheet';

export function LeaveSheet({ guard, message }: { guard: LeaveGuard; message?: string }) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      danger
      open={guard.asking}
      title={t('hours.leave.question')}
      message={message}
      confirmLabel={t('hours.leave.confirm')}
      onConfirm={guard.leave}
      onClose={guard.stay}
    />
  );
}
