import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ActionButton } from './ActionButton';
import type { Action } from './Banner';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type EmptyStateProps = {
  icon: IconName;
  title: string;
  message?: string;
  action?: Action;
  children?: ReactNode;
};

export function EmptyState({ icon, title, message, action, children }: EmptyStateProps) {
  return (
    <View className="gap-4 py-8">
      <View role="status" aria-live="polite" className="items-center gap-1">
        <Icon name={icon} size={56} tone="muted" />
        <Text variant="heading" className="mt-1 max-w-full text-center">
          {title}
        </Text>
        {message && (
          <Text tone="muted" className="max-w-full text-center">
            {message}
          </Text>
        )}
      </View>
      {children}
      {action && <ActionButton variant="secondary" {...action} />}
    </View>
  );
}
