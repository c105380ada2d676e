import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { IconButton } from './ActionButton';
import { SheetSurface } from './SheetSurface';
import { Text } from './Text';

export type SheetProps = {
  open: boolean;
  title: string;
  onClose: () => void;
  children?: ReactNode;
};

/** A bottom sheet. Its children exist only while it is open. */
export function Sheet({ open, title, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  if (!open) return null;
  return (
    <SheetSurface title={title} onClose={onClose}>
      <View className="flex-row items-center pl-4 pr-1 pt-2">
        <Text role="heading" variant="heading" className="flex-1 py-2">
          {title}
        </Text>
        <IconButton icon="close" tone="muted" label={t('common.close')} onPress={onClose} />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 px-4 pb-4">
        {children}
      </ScrollView>
    </SheetSurface>
  );
}
