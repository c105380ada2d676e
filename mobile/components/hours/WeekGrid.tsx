import { weekdays, type Block } from '@dwj/core/rules/availability';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  addBlock,
  blocksOn,
  fillWeekdays,
  showTimes,
  suggestBlock,
  usualTimes,
} from '~/utils/week-edits';
import { ActionButton } from '../ui/ActionButton';
import { Banner } from '../ui/Banner';
import { Text } from '../ui/Text';
import { BlockSheet } from './BlockSheet';
import { DayRow } from './DayRow';

type WeekGridProps = { week: readonly Block[]; onChange: (week: Block[]) => void };

export function WeekGrid({ week, onChange }: WeekGridProps) {
  const { t } = useTranslation();
  const [editing, setEditing] = useState<Block | null>(null);
  const [joined, setJoined] = useState<Block>();
  const others = week.filter((block) => block !== editing);
  const monday = blocksOn(week, 1);

  function change(next: { week: Block[]; joined?: Block }) {
    onChange(next.week);
    setJoined(next.joined);
    setEditing(null);
  }

  return (
    <View>
      <View className="min-h-12 flex-row flex-wrap content-center items-center justify-between">
        <Text role="heading" variant="subheading">
          {t('hours.week')}
        </Text>
        {monday.length > 0 && (
          <ActionButton
            variant="link"
            className="-mx-2"
            label={t('hours.copyMonday')}
            onPress={() => change({ week: fillWeekdays(week, monday) })}
          />
        )}
      </View>
      {week.length === 0 && (
        <Banner
          icon="calendar-clock-outline"
          message={t('hours.none')}
          action={{
            label: t('hours.useWeekdays', { times: showTimes(usualTimes.fullDay) }),
            onPress: () => change({ week: fillWeekdays(week, [usualTimes.fullDay]) }),
          }}
        />
      )}
      {weekdays.map((weekday) => (
        <DayRow
          key={weekday}
          weekday={weekday}
          blocks={blocksOn(week, weekday)}
          note={
            joined?.weekday === weekday
              ? t('hours.joined', { times: showTimes(joined) })
              : undefined
          }
          onEdit={setEditing}
          onAdd={() => setEditing(suggestBlock(week, weekday))}
        />
      ))}
      {editing && (
        <BlockSheet
          initial={editing}
          others={others}
          onDone={(block) => change(addBlock(others, block))}
          onRemove={week.includes(editing) ? () => change({ week: others }) : undefined}
          onClose={() => setEditing(null)}
        />
      )}
    </View>
  );
}
