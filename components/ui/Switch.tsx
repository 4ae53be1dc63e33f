import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Pressable } from './Pressable';
import { Text } from './Text';

interface SwitchProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, so it is as easy to hit as a button. */
export function Switch({ label, hint, value, onChange }: SwitchProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      className="min-h-12 flex-row items-center gap-3 active:opacity-70"
    >
      <View className="flex-1">
        <Text variant="strong">{label}</Text>
        {hint && <Text variant="caption">{hint}</Text>}
      </View>
      <View
        className={`h-8 w-14 justify-center rounded-full px-1 ${value ? 'items-end bg-primary' : 'items-start bg-field'}`}
      >
        <View className="h-6 w-6 rounded-full bg-surface" />
      </View>
    </Pressable>
  );
}
