import { rulesOf, type Setup } from '@club-scoreboard/core';
import { useMemo } from 'react';
import { Dimensions, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes } from '@/constants/theme';

import { scoreboardLayout, type ScoreboardLayout } from './scoreboardLayout';

export function useScoreboardLayout(setup: Setup, switcher: boolean): ScoreboardLayout {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = window.width - insets.left - insets.right;
  const height = window.height - insets.top - insets.bottom;
  const strips = Number(switcher) + Number(rulesOf(setup).minutes !== null);
  return useMemo(
    () => scoreboardLayout({ width, height }, setup.mode, strips),
    [width, height, setup.mode, strips],
  );
}

/** By the device's shorter side: a phone on its side is no tablet, and a tablet in split screen is. */
export function useIsTablet(): boolean {
  // Unfolding a device changes its window too, and this redraws on that.
  useWindowDimensions();
  const { width, height } = Dimensions.get('screen');
  return Math.min(width, height) >= sizes.tablet;
}
