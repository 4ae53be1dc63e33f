import { createContext, useContext, useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { colors } from '@/constants/theme';
import { OUTAGE_LABELS, useOutage } from '@/stores/connection';

/** Adds to the screen's count of parts that show old data. */
export const CountStale = createContext<(change: 1 | -1) => void>(() => undefined);

/** Marks the enclosing `Screen` as showing old data. */
export function useStaleMark(stale: boolean): void {
  const count = useContext(CountStale);
  useEffect(() => {
    if (!stale) return;
    count(1);
    return () => count(-1);
  }, [count, stale]);
}

/** Floats on the header's lower edge, so that nothing moves when it appears. */
export function StaleMark(): ReactElement {
  const outage = useOutage() ?? 'offline';
  return (
    <View className="absolute inset-x-0 -bottom-3 items-center" style={{ pointerEvents: 'none' }}>
      <View
        role="status"
        className="max-w-full flex-row items-center gap-1.5 rounded-full bg-warning-soft px-3 py-0.5"
      >
        <Icon name="cloud-off" size={14} color={colors.warning.DEFAULT} />
        <Text
          variant="label"
          className="shrink text-xs leading-5 text-warning"
          maxFontSizeMultiplier={1.3}
        >
          {OUTAGE_LABELS[outage]} – showing what was last loaded
        </Text>
      </View>
    </View>
  );
}
