import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { TabBar } from '~/components/ui/TabBar';

const tabs = [
  { name: 'index', words: 'offers', icon: 'briefcase-search-outline' },
  { name: 'jobs', words: 'jobs', icon: 'calendar-check-outline' },
  { name: 'wallet', words: 'wallet', icon: 'wallet-outline' },
  { name: 'account', words: 'account', icon: 'account-outline' },
] as const;

export default function TabsLayout() {
  const { t } = useTranslation();
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) => (
        <TabBar
          tabs={tabs.map(({ name, words, icon }) => ({
            icon,
            label: t(`common.tabs.${words}`),
            selected: state.routes[state.index]?.name === name,
            onPress: () => navigation.navigate(name),
          }))}
        />
      )}>
      {tabs.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
