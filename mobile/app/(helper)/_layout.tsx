import { Stack } from 'expo-router';
import { stackOptions } from '~/constants/navigation';
import { useSavingLanguageLater } from '~/hooks/useLanguageChoice';
import { useAlertNotifications } from '~/hooks/useAlerts';
import { useLiveUpdates } from '~/hooks/useLiveUpdates';

// A screen opened from a link still has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };

/** Every route in this folder is for a signed-in helper who has a profile. */
export default function HelperLayout() {
  useLiveUpdates();
  useAlertNotifications();
  useSavingLanguageLater();
  return <Stack screenOptions={stackOptions} />;
}
