import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Pressable, Text, type IconName } from '@/components/ui';
import { colors } from '@/constants/theme';

import { Card } from './Card';

interface RowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Scores and pills: part of what is pressed. */
  trailing?: ReactNode;
  /** Buttons of its own, kept outside what is pressed. */
  actions?: ReactNode;
  chevron?: boolean;
  /** Never cut short: for names, whose "(2)" tells people apart. */
  whole?: boolean;
  onPress?: () => void;
  'aria-label'?: string;
  testID?: string;
}

const BODY = 'min-h-16 flex-1 flex-row items-center gap-3 rounded-xl px-4 py-2.5';

export function Row({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  actions,
  chevron,
  whole,
  onPress,
  testID,
  'aria-label': label,
}: RowProps): ReactElement {
  const content = (
    <>
      {icon && <Icon name={icon} color={colors.primary.DEFAULT} />}
      {leading}
      <View className="flex-1">
        <Text variant="strong" numberOfLines={whole ? undefined : 2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" numberOfLines={whole ? undefined : 3}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing && <View className="flex-row items-center gap-2">{trailing}</View>}
      {chevron && <Icon name="chevron-right" color={colors.muted} />}
    </>
  );
  return (
    <Card testID={testID} className="flex-row items-center gap-0 p-0">
      {onPress ? (
        <Pressable
          role="button"
          aria-label={label}
          onPress={() => onPress()}
          className={`${BODY} active:bg-chip`}
        >
          {content}
        </Pressable>
      ) : (
        <View className={BODY}>{content}</View>
      )}
      {actions && <View className="flex-row items-center gap-1 pr-2">{actions}</View>}
    </Card>
  );
}

/** The space between rows, as a list's `ItemSeparatorComponent`. */
export function RowGap(): ReactElement {
  return <View className="h-2" />;
}
