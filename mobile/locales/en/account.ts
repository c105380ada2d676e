export default {
  refusals: {
    deletion_live_jobs: 'Finish or cancel your jobs first.',
    deletion_disputed_jobs: 'A dispute about one of your jobs is still open.',
    deletion_unpaid_money: '{{unpaidCents}} is not yet paid to your bank.',
  },
};
