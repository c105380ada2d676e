import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

/** While `unsaved`, any way of leaving the screen, the phone's back button too, waits for an answer. */
export function useLeaveGuard(unsaved: boolean) {
  const navigation = useNavigation();
  const [leave, setLeave] = useState<() => void>();
  usePreventRemove(unsaved, ({ data }) => setLeave(() => () => navigation.dispatch(data.action)));
  return { asking: leave !== undefined, leave: () => leave?.(), stay: () => setLeave(undefined) };
}
