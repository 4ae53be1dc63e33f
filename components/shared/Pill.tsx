import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';

const TONES = {
  live: { ground: 'bg-primary-soft', ink: 'text-primary-dark' },
  neutral: { ground: 'bg-chip', ink: 'text-chip-ink' },
  warning: { ground: 'bg-warning-soft', ink: 'text-warning' },
  danger: { ground: 'bg-danger-soft', ink: 'text-danger' },
} as const;

export type PillTone = keyof typeof TONES;

export function Pill({
  label,
  tone = 'neutral',
}: {
  label: string;
  tone?: PillTone;
}): ReactElement {
  return (
    <View className={`rounded-full px-3 py-1 ${TONES[tone].ground}`}>
      <Text variant="label" className={`text-xs ${TONES[tone].ink}`} maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </View>
  );
}
