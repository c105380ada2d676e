export default {
  menu: {
    support: 'Messages with support',
    reports: 'My reports',
    profile: 'My profile',
    hours: 'Hours and distance',
    declined: 'Offers you declined',
    bank: 'Bank details',
    language: 'Language',
    notifications: 'Notifications',
    credits: 'Credits',
    signOut: 'Sign out',
    delete: 'Delete account',
  },
  signOut: {
    question: 'Sign out?',
    wipes:
      'Saved addresses, drafts and taxi fares are removed from this phone. Your jobs and money stay in your account.',
    confirm: 'Yes, sign out',
  },
  delete: {
    now: {
      title: 'You are signed out at once',
      detail: 'To work again, you must join again and do a new ID check.',
    },
    erased: {
      title: 'Erased within 30 days',
      detail: 'Your profile, ID photos, jobs, chats and reports.',
    },
    kept: {
      title: 'Kept, as the law requires',
      detail: 'Records of what you earned, and of the accounts it was paid to.',
    },
    openJobs: 'Open my jobs',
    closingBalance:
      'Wait until it is paid. If it is under {{minimum}}, support can pay it out for you.',
    button: 'Delete my account',
    question: 'Delete your account?',
    final: 'This cannot be undone.',
    confirm: 'Yes, delete',
    done: 'Your account is deleted.',
  },
  refusals: {
    deletion_live_jobs: 'Finish or cancel your jobs first.',
    deletion_disputed_jobs: 'A dispute about one of your jobs is still open.',
    deletion_unpaid_money: '{{unpaidCents}} is not yet paid to your bank.',
  },
};
