export default {
  dismiss: 'Dismiss: {{title}}',
  job_cancelled: {
    title: 'Job cancelled',
    body: 'Your job on {{when}} is off. Do not go.',
  },
  job_disputed: {
    title: 'Your pay is on hold',
    body: 'Your job on {{when}} is disputed. See why.',
  },
  dispute_resolved: {
    title: 'Dispute settled',
    body: 'You get {{amount}} for your job on {{when}}.',
  },
  pay_adjusted: {
    title: 'Your wallet was adjusted',
    body: 'It changed by {{amount}}. See why.',
  },
  payout_paid: {
    title: 'You have been paid',
    body: '{{amount}} was paid to your bank.',
  },
  payout_failed: {
    title: 'Your payout failed',
    body: '{{amount}} is back in your wallet. Check your bank details.',
  },
  bank_changed: {
    title: 'Bank details changed',
    body: 'If you did not ask for this, contact support now.',
  },
  bank_refused: {
    title: 'Bank details not verified',
    body: 'Enter them again. Your money is safe.',
  },
  id_approved: {
    title: 'Your ID is approved',
    body: 'You can now get job offers.',
  },
  id_rejected: {
    title: 'News about your ID check',
    body: 'We could not approve it. See why.',
  },
  message: {
    title: 'New message',
    body: 'A household wrote to you.',
  },
  support_reply: {
    title: 'Support replied',
    body: 'Open it to read the answer.',
  },
  report_status: {
    title: 'News about your report',
    body: 'Its status has changed.',
  },
};
