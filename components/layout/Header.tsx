import type { Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Button, Heading, IconButton, Text, type ButtonProps } from '@/components/ui';
import { goBack } from '@/hooks/shared/goBack';
import { useConnection } from '@/stores/connection';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Shows the back arrow. An address says where to go when there is no screen behind. */
  back?: boolean | Href | (() => void);
  action?: ButtonProps;
  /** Anything else at the right, such as an icon button or a pill. */
  right?: ReactNode;
}

/** The letters that fit a phone's line at full size, beside a button. */
const SHORT_TITLE = 14;

function DemoMark(): ReactElement | null {
  if (!useConnection((connection) => connection.demo)) return null;
  return (
    <View className="absolute inset-x-0 top-0 items-center" style={{ pointerEvents: 'none' }}>
      <Text
        variant="label"
        allowFontScaling={false}
        className="rounded-b-md bg-warning-soft px-3 text-xs text-warning"
      >
        Demo
      </Text>
    </View>
  );
}

export function Header({ title, subtitle, back, action, right }: HeaderProps): ReactElement {
  const leave = (): void => {
    if (typeof back === 'function') back();
    else goBack(typeof back === 'boolean' ? undefined : back);
  };
  const crowded = title.length > SHORT_TITLE && Boolean(action ?? right);
  const titleSize = crowded ? 'text-xl sm:text-2xl' : undefined;
  return (
    <View className="min-h-20 flex-row items-center gap-2 px-4 py-3">
      {back ? (
        <IconButton icon="arrow-back" label="Back" className="-ml-3 -mr-1" onPress={leave} />
      ) : null}
      <View className="flex-1">
        <Heading level={1} className={titleSize} numberOfLines={2} maxFontSizeMultiplier={1.5}>
          {title}
        </Heading>
        {subtitle ? (
          <Text variant="caption" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {action && <Button className="max-w-[45%]" {...action} />}
      {right}
      <DemoMark />
    </View>
  );
}
