/** The account tab's rows, in order. Each opens a screen or a sheet. */
export const accountMenu = [
  { words: 'support', icon: 'lifebuoy', path: '/support/chat' },
  { words: 'reports', icon: 'flag-outline', path: '/reports' },
  { words: 'profile', icon: 'account-outline', path: '/account/profile' },
  { words: 'hours', icon: 'map-clock-outline', path: '/hours' },
  { words: 'declined', icon: 'undo', path: '/declined' },
  { words: 'bank', icon: 'bank-outline', path: '/account/bank' },
  { words: 'language', icon: 'translate', sheet: 'language' },
  { words: 'notifications', icon: 'bell-outline', path: '/account/notifications' },
  { words: 'credits', icon: 'information-outline', path: '/account/credits' },
  { words: 'signOut', icon: 'logout', sheet: 'signOut' },
  { words: 'delete', icon: 'trash-can-outline', path: '/account/delete', tone: 'danger' },
] as const;
