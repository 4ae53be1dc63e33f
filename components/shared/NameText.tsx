import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text, type TextProps } from '@/components/ui';

const NAMESAKE_NUMBER = / \(\d+\)$/;

/** A name on one line. Where it is cut short, its "(2)" stays, since that tells two people apart. */
export function NameText({ name, style, ...text }: TextProps & { name: string }): ReactElement {
  const number = NAMESAKE_NUMBER.exec(name)?.[0];
  const start = (
    <Text {...text} numberOfLines={1} style={[style, { flexShrink: 1 }]}>
      {name.replace(NAMESAKE_NUMBER, '')}
    </Text>
  );
  if (!number) return start;
  return (
    <View className="max-w-full shrink flex-row">
      {start}
      <Text {...text} style={[style, { flexShrink: 0 }]}>
        {number}
      </Text>
    </View>
  );
}
