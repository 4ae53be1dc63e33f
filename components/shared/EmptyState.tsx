import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Heading, Icon, Text, type IconName } from '@/components/ui';
import { colors } from '@/constants/theme';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <View className="w-full max-w-sm items-center gap-2 self-center px-4 py-8">
      <View className="mb-1 h-16 w-16 items-center justify-center rounded-full bg-primary-soft">
        <Icon name={icon} size={32} color={colors.primary.dark} />
      </View>
      <Heading className="text-center">{title}</Heading>
      {message ? <Text className="text-center text-muted">{message}</Text> : null}
      {children && <View className="mt-3 w-full gap-2">{children}</View>}
    </View>
  );
}
