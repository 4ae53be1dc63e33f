import { unnumbered } from '@club-scoreboard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text, type TextProps } from '@/components/ui';

/** A name on one line. Where it is cut short, its "(2)" stays, since that tells two people apart. */
export function NameText({ name, style, ...text }: TextProps & { name: string }): ReactElement {
  const plain = unnumbered(name);
  const number = name.slice(plain.length);
  const start = (
    <Text {...text} numberOfLines={1} style={[style, { flexShrink: 1 }]}>
      {plain}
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
