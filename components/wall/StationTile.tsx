import {
  formatLabel,
  sideName,
  sideOf,
  SIDES,
  type Side,
  type TonightStation,
} from '@club-scoreboard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { progress, shownScore } from '@/components/night/wording';
import { SIDE_COLORS } from '@/components/setup';
import { Icon } from '@/components/ui';
import { colors } from '@/constants/theme';
import { useLiveMatch, type LiveMatch } from '@/hooks/night/useLiveMatch';
import { useStationState } from '@/hooks/night/useStationState';

import { tileType, type Size, type TileType } from './wallLayout';
import { WallText } from './WallText';

function stageOf({ setup, score, status }: LiveMatch): string {
  if (status !== 'live') return 'Finished';
  return score.deuce ? 'Deuce' : (progress(setup, score) ?? formatLabel(setup));
}

interface StationTileProps {
  clubId: string;
  station: TonightStation;
  size: Size;
}

export function StationTile({ clubId, station, size }: StationTileProps): ReactElement {
  const inUse = useStationState(station) !== 'free';
  const match = useLiveMatch(clubId, inUse ? station.matchId : null);
  const type = tileType(size);

  return (
    <View
      testID={`tile-${station.label}`}
      className="bg-hall-panel"
      style={{
        ...size,
        padding: type.padding,
        gap: type.padding / 2,
        borderRadius: type.padding * 2,
      }}
    >
      <View
        className="flex-row justify-between gap-2"
        style={{ paddingHorizontal: type.padding / 2 }}
      >
        <WallText size={type.label} className="max-w-full shrink-0">
          {station.label}
        </WallText>
        {match && (
          <WallText size={type.label} className="flex-1 text-right font-normal text-hall-muted">
            {stageOf(match)}
          </WallText>
        )}
      </View>
      {match ? (
        SIDES.map((side) => <SideRow key={side} match={match} side={side} type={type} />)
      ) : (
        <View className="flex-1 items-center justify-center" style={{ paddingBottom: type.label }}>
          <WallText size={type.name * 1.4} className="text-hall-accent">
            Free
          </WallText>
        </View>
      )}
    </View>
  );
}

interface SideRowProps {
  match: LiveMatch;
  side: Side;
  type: TileType;
}

function SideRow({ match, side, type }: SideRowProps): ReactElement {
  const { server, winner } = match.score;
  return (
    <View
      className="flex-1 flex-row items-center overflow-hidden"
      style={{
        backgroundColor: SIDE_COLORS[side],
        borderRadius: type.padding,
        paddingHorizontal: type.padding * 1.2,
        gap: type.padding / 2,
      }}
    >
      {server && (
        <View style={{ width: type.name * 0.7 }}>
          {sideOf(server) === side && (
            <Icon name="circle" label="Serving" size={type.name * 0.6} color={colors.surface} />
          )}
        </View>
      )}
      {winner === side && (
        <Icon name="emoji-events" label="Won" size={type.name} color={colors.surface} />
      )}
      <WallText
        size={type.name}
        numberOfLines={type.nameLines}
        className="min-w-0 flex-1 text-left"
      >
        {sideName(match.players, side)}
      </WallText>
      <WallText
        testID={`wall-score-${side}`}
        variant="score"
        size={type.score}
        className="shrink-0"
      >
        {shownScore(match.setup, match.score)[side]}
      </WallText>
    </View>
  );
}
