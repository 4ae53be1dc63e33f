import { useEffect, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, type ViewStyle } from 'react-native';

const QUIET_MS = 500;

/** Swallows taps from when it appears until there has been none for a moment. */
export function TapGuard({ area }: { area?: ViewStyle }): ReactElement | null {
  const [taps, setTaps] = useState<number | null>(0);
  useEffect(() => {
    const timer = setTimeout(() => setTaps(null), QUIET_MS);
    return () => clearTimeout(timer);
  }, [taps]);
  if (taps === null) return null;
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      testID="tap-guard"
      onPress={() => setTaps((count) => (count === null || area ? count : count + 1))}
      style={[StyleSheet.absoluteFill, styles.guard, area]}
    />
  );
}

const styles = StyleSheet.create({ guard: { zIndex: 20, cursor: 'auto' } });
