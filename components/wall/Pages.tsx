import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton, Pressable } from '@/components/ui';
import { colors, sizes } from '@/constants/theme';

import { WallText } from './WallText';

const PAGE_MS = 8000;
export const PAGER_HEIGHT = sizes.touch + 4;

interface PagesProps {
  count: number;
  fontSize: number;
  children: (page: number) => ReactNode;
}

/** Shows one page at a time, and turns them. With several, it needs `PAGER_HEIGHT` below them. */
export function Pages({ count, fontSize, children }: PagesProps): ReactElement {
  const [turns, setTurns] = useState(0);
  const [paused, setPaused] = useState(false);
  const paged = count > 1;
  const page = turns % count;

  useEffect(() => {
    if (!paged || paused) return;
    const timer = setTimeout(() => setTurns(turns + 1), PAGE_MS);
    return () => clearTimeout(timer);
  }, [paged, paused, turns]);

  return (
    <View className="flex-1 justify-between">
      {children(page)}
      {paged && (
        <View className="flex-row justify-center gap-2">
          <Pressable
            repeatable
            role="button"
            onPress={() => setTurns(turns + 1)}
            className="h-12 justify-center rounded-lg bg-hall-key px-4 active:bg-muted"
          >
            <WallText size={fontSize}>{`Page ${page + 1} of ${count}`}</WallText>
          </Pressable>
          <IconButton
            icon={paused ? 'play-arrow' : 'pause'}
            label={paused ? 'Turn the pages' : 'Stay on this page'}
            color={colors.surface}
            onPress={() => setPaused(!paused)}
          />
        </View>
      )}
    </View>
  );
}
