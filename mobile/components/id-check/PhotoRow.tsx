import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { ActionButton } from '~/components/ui/ActionButton';
import { Card } from '~/components/ui/Card';
import { Icon, type IconName } from '~/components/ui/Icon';
import { Text } from '~/components/ui/Text';
import type { Photo } from '~/types/photo';

type PhotoRowProps = {
  title: string;
  advice: string;
  icon: IconName;
  photo?: Photo;
  onTake: () => void;
  busy: boolean;
  disabled: boolean;
  /** What was found wrong with the photo. */
  children?: ReactNode;
};

export function PhotoRow(props: PhotoRowProps) {
  const { title, advice, icon, photo, onTake, busy, disabled, children } = props;
  const { t } = useTranslation();
  const action = t(photo ? 'joining.id.retake' : 'joining.id.take');
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        {!photo && <Icon name={icon} size={40} tone="accent" />}
        <View className="flex-1">
          <Text variant="strong">{title}</Text>
          <Text variant="small" tone="muted">
            {advice}
          </Text>
        </View>
      </View>
      {children}
      {/* Large and uncropped, so that she sees a blur or a missing corner before staff do. */}
      {photo && (
        <Image
          source={photo}
          alt={title}
          aria-label={title}
          resizeMode="contain"
          style={{ height: 168 }}
        />
      )}
      <ActionButton
        variant="secondary"
        icon="camera-outline"
        label={action}
        spokenLabel={`${action}: ${title}`}
        busy={busy}
        disabled={disabled}
        onPress={onTake}
      />
    </Card>
  );
}
