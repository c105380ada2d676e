import NetInfo from '@react-native-community/netinfo';
import { serverOrigin } from '~/config/server-address';

// Left alone, netinfo polls a Google address. The app's own calls show whether the server can be
// reached, so nothing is polled and no data is spent.
NetInfo.configure({ reachabilityUrl: serverOrigin, reachabilityShouldRun: () => false });

export function watchConnection(report: (online: boolean) => void) {
  return NetInfo.addEventListener(({ isConnected }) => report(isConnected !== false));
}
