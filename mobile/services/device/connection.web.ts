// In Chromium, netinfo follows the kind of connection and misses going offline.
export function watchConnection(report: (online: boolean) => void) {
  const check = () => report(navigator.onLine);
  const events = ['online', 'offline'];
  events.forEach((event) => window.addEventListener(event, check));
  check();
  return () => events.forEach((event) => window.removeEventListener(event, check));
}
