import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/ui';
import { colors, sizes } from '@/constants/theme';
import type { Night } from '@/hooks/night/useNight';

import { StationTile } from './StationTile';
import { useMeasuredSize } from './useMeasuredSize';
import { wallLayout, type Size } from './wallLayout';

const PAGE_MS = 8000;
const PAGER_HEIGHT = sizes.touch + 8;

export function StationGrid({ night }: { night: Night }): ReactElement {
  const [area, onLayout] = useMeasuredSize();
  return (
    <View className="flex-1" onLayout={onLayout}>
      {area && <Pages night={night} area={area} />}
    </View>
  );
}

function Pages({ night, area }: { night: Night; area: Size }): ReactElement {
  const [turns, setTurns] = useState(0);
  const [paused, setPaused] = useState(false);
  const count = night.stations.length;
  const paged = wallLayout(count, area).pages > 1;
  const height = area.height - (paged ? PAGER_HEIGHT : 0);
  const { tile, gap, perPage, pages } = wallLayout(count, { width: area.width, height });
  const page = turns % pages;

  useEffect(() => {
    if (!paged || paused) return;
    const timer = setTimeout(() => setTurns(turns + 1), PAGE_MS);
    return () => clearTimeout(timer);
  }, [paged, paused, turns]);

  // Out of the flow, so that the tiles' size never feeds back into the area that decides it.
  return (
    <View className="absolute inset-0 justify-between">
      <View className="flex-row flex-wrap" style={{ gap }}>
        {night.stations.slice(page * perPage, (page + 1) * perPage).map((station) => (
          <StationTile key={station.id} clubId={night.club.id} station={station} size={tile} />
        ))}
      </View>
      {paged && (
        <View className="flex-row justify-center gap-2">
          <Button
            variant="dark"
            label={`Page ${page + 1} of ${pages}`}
            onPress={() => setTurns(turns + 1)}
          />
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
