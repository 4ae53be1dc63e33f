import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import type { Box } from '@/components/scoreboard/text/fitText';
import type { Night } from '@/hooks/night/useNight';
import { matchesTonight, useTonight } from '@/stores/tonight';

import { PAGER_HEIGHT, Pages } from './Pages';
import { StationTile } from './StationTile';
import { useMeasuredSize } from './useMeasuredSize';
import { wallLayout } from './wallLayout';

interface StationGridProps {
  night: Night;
  smallest: number;
}

export function StationGrid(props: StationGridProps): ReactElement {
  const [area, onLayout] = useMeasuredSize();
  // Out of the flow, so that the tiles' size never feeds back into the area that decides it.
  return (
    <View className="flex-1" onLayout={onLayout}>
      <View className="absolute inset-0">{area && <Tiles {...props} area={area} />}</View>
    </View>
  );
}

function Tiles({ night, smallest, area }: StationGridProps & { area: Box }): ReactElement {
  const clubId = night.club.id;
  const stationless = useTonight(
    useShallow((state) =>
      matchesTonight(state, clubId)
        .filter(
          ({ id, status }) =>
            status === 'live' && !night.stations.some(({ matchId }) => matchId === id),
        )
        .map(({ id }) => id),
    ),
  );
  const places = [
    ...night.stations.map((station) => ({ key: station.id, station, matchId: station.matchId })),
    ...stationless.map((matchId) => ({ key: matchId, station: undefined, matchId })),
  ];
  // A measured width may have been rounded up, and a row that is too wide by any amount wraps.
  const width = area.width - 1;
  const paged = wallLayout(places.length, { ...area, width }, smallest).pages > 1;
  const room = { width, height: area.height - (paged ? PAGER_HEIGHT : 0) };
  const { tile, gap, perPage, pages } = wallLayout(places.length, room, smallest);

  return (
    <Pages count={pages} fontSize={smallest}>
      {(page) => (
        <View className="flex-row flex-wrap" style={{ gap }}>
          {places.slice(page * perPage, (page + 1) * perPage).map(({ key, ...place }) => (
            <StationTile key={key} clubId={clubId} size={tile} smallest={smallest} {...place} />
          ))}
        </View>
      )}
    </Pages>
  );
}
