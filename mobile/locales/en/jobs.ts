export default {
  refusals: {
    job_cancelled: 'This job was cancelled.',
    job_started: 'This job has already started.',
    not_checked_in: 'Check in first.',
    check_in_too_early: 'You can check in from {{opensAt}}.',
    check_in_too_late: 'This job has ended.',
    check_in_too_far: 'You are {{distanceM}} m from the house. You must be within 200 m.',
    check_in_weak_fix: 'Your phone cannot tell exactly where you are.',
    cancel_too_late: 'This job starts within 24 hours. Contact support to cancel.',
  },
};
