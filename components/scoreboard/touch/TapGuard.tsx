import { useEffect, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, type ViewStyle } from 'react-native';
import { create } from 'zustand';

const QUIET_MS = 500;

interface TapGuardProps {
  /** The part of the screen that it covers, if not the whole. */
  area?: ViewStyle;
  /** Stays for as long as the taps keep coming. */
  outlastsTaps?: boolean;
}

/** Swallows taps for a moment after it appears: the rest of a double tap meant for what was there. */
export function TapGuard({ area, outlastsTaps = false }: TapGuardProps): ReactElement | null {
  const [taps, setTaps] = useState(0);
  const [over, setOver] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setOver(true), QUIET_MS);
    return () => clearTimeout(timer);
  }, [taps]);
  if (over) return null;
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      testID="tap-guard"
      onPress={() => outlastsTaps && setTaps(taps + 1)}
      style={[StyleSheet.absoluteFill, styles.guard, area]}
    />
  );
}

const useClosedDialogs = create(() => 0);

/** For a dialog over a board, where a double tap on its button would score a point. */
export function useGuardOnClose(open = true): void {
  useEffect(() => {
    if (open) return () => useClosedDialogs.setState((closed) => closed + 1);
  }, [open]);
}

export function ClosedDialogGuard(): ReactElement | null {
  const closed = useClosedDialogs();
  const [closedBefore] = useState(closed);
  return closed === closedBefore ? null : <TapGuard key={closed} />;
}

const styles = StyleSheet.create({ guard: { zIndex: 20, cursor: 'auto' } });
