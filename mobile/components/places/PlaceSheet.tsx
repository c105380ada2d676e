import type { Place, PlaceSearch } from '@dwj/core/rules/place-search';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Note } from '../ui/Banner';
import { Icon } from '../ui/Icon';
import { Sheet } from '../ui/Sheet';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { Touchable } from '../ui/Touchable';

type PlaceSheetProps = {
  /** Undefined while the list loads. */
  search?: PlaceSearch;
  failed: boolean;
  onRetry: () => void;
  onChoose: (place: Place) => void;
  onClose: () => void;
};

export function PlaceSheet({ search, failed, onRetry, onChoose, onClose }: PlaceSheetProps) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed).trim();
  const found = search?.(query) ?? [];

  return (
    <Sheet open title={t('places.searchTitle')} onClose={onClose}>
      <TextField
        label={t('places.searchLabel')}
        value={typed}
        onChangeText={setTyped}
        autoFocus
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
        maxLength={60}
      />
      {/* Tall even when empty, so the field stays where it is as the results change. */}
      <View className="min-h-[540px]" aria-live="polite">
        {failed && (
          <Banner
            message={t('places.listFailed')}
            action={{ label: t('common.retry'), onPress: onRetry }}
          />
        )}
        {!search && !failed && <Skeleton cards={1} />}
        {found.map((place) => (
          <Touchable
            key={`${place.name} ${place.municipality}`}
            aria-label={`${place.name}, ${place.municipality}`}
            onPress={() => onChoose(place)}
            className="flex-row items-center gap-3 border-b border-line py-2">
            <Icon name="map-marker-outline" tone="muted" />
            <View className="flex-1">
              <Text variant="strong">{place.name}</Text>
              <Text variant="small" tone="muted">
                {place.otherNames.length > 0
                  ? t('places.alsoCalled', {
                      municipality: place.municipality,
                      names: place.otherNames.join(', '),
                    })
                  : place.municipality}
              </Text>
            </View>
          </Touchable>
        ))}
        {search && (
          <View className="py-3">
            <Note message={t(query ? 'places.missing' : 'places.startTyping')} />
          </View>
        )}
      </View>
    </Sheet>
  );
}
