import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '~/components/ui/Text';
import { Touchable } from '~/components/ui/Touchable';

const tabs = ['upcoming', 'past'] as const;
export type JobTab = (typeof tabs)[number];

type JobTabsProps = { selected: JobTab; onSelect: (tab: JobTab) => void };

export function JobTabs({ selected, onSelect }: JobTabsProps) {
  const { t } = useTranslation();
  return (
    <View role="tablist" className="flex-row flex-wrap">
      {tabs.map((tab) => (
        <Touchable
          key={tab}
          role="tab"
          aria-selected={tab === selected}
          onPress={() => onSelect(tab)}
          className={clsx(
            'min-w-[50%] grow items-center justify-center border-b-2 px-2',
            tab === selected ? 'border-accent' : 'border-line'
          )}>
          <Text variant="strong" tone={tab === selected ? 'accent' : 'muted'}>
            {t(`jobs.${tab}.tab`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
