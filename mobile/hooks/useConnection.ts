import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (listener: () => void) => onlineManager.subscribe(listener);

export function useConnection() {
  return { online: useSyncExternalStore(subscribe, () => onlineManager.isOnline()) };
}
