import type { Sport } from '@club-scoreboard/core';
import { useMemo } from 'react';
import { Dimensions, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes } from '@/constants/theme';

import { scoreboardLayout, type ScoreboardLayout } from './scoreboardLayout';

export function useScoreboardLayout(sport: Sport, switcher: boolean): ScoreboardLayout {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = window.width - insets.left - insets.right;
  const height = window.height - insets.top - insets.bottom;
  return useMemo(
    () => scoreboardLayout({ width, height }, { carrom: sport === 'carrom', switcher }),
    [width, height, sport, switcher],
  );
}

/** By the device's shorter side: a phone on its side is no tablet, and a tablet in split screen is. */
export function useIsTablet(): boolean {
  // Unfolding a device changes its window too, and this redraws on that.
  useWindowDimensions();
  const { width, height } = Dimensions.get('screen');
  return Math.min(width, height) >= sizes.tablet;
}
