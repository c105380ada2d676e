import type { Alert } from '@dwj/core/contract/alerts';
import type { TFunction } from 'i18next';
import { formatters } from './format';

/** The screen that tells the whole story. */
export function alertPath({ kind, subjectId }: Alert) {
  const job = `/job/${subjectId}`;
  return {
    job_cancelled: job,
    job_disputed: job,
    dispute_resolved: '/wallet',
    pay_adjusted: '/wallet',
    payout_paid: '/wallet',
    payout_failed: '/wallet',
    bank_changed: '/account/bank',
    bank_refused: '/account/bank',
    id_approved: '/',
    id_rejected: '/join/id-check',
    message: `${job}/chat`,
    support_reply: '/support/chat',
    report_status: '/reports',
  }[kind];
}

export function describeAlert(t: TFunction, { kind, amountCents, jobStartAt }: Alert) {
  const format = formatters(t);
  const facts = {
    amount: format.rand(amountCents ?? 0),
    when: jobStartAt && format.dateTime(jobStartAt),
  };
  return { title: t(`alerts.${kind}.title`), body: t(`alerts.${kind}.body`, facts) };
}
