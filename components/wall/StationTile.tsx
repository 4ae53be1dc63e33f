import {
  formatLabel,
  liveProgress,
  shownScore,
  sideOf,
  SIDES,
  type Seat,
  type Side,
  type TonightStation,
} from '@club-scoreboard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { fitLine, fitText, linesIn, type Box } from '@/components/scoreboard/text/fitText';
import { scoreType } from '@/components/scoreboard/text/scoreType';
import { SIDE_COLORS } from '@/components/setup';
import { NameText } from '@/components/shared';
import { Icon, type IconName } from '@/components/ui';
import { colors } from '@/constants/theme';
import { useLiveMatch, type LiveMatch } from '@/hooks/night/useLiveMatch';
import { useStationState } from '@/hooks/night/useStationState';

import { tileType, type TileType } from './wallLayout';
import { WallDigits, WallText, wallType } from './WallText';

interface StationTileProps {
  clubId: string;
  /** Undefined for a match that goes on with no station. */
  station: TonightStation | undefined;
  matchId: string | null;
  size: Box;
  smallest: number;
}

function digitsOf(match: LiveMatch | undefined): number {
  const { A = 0, B = 0 } = match ? shownScore(match.setup, match.score) : {};
  return String(Math.max(10, A, B)).length;
}

export function StationTile({
  clubId,
  station,
  matchId,
  size,
  smallest,
}: StationTileProps): ReactElement {
  const free = useStationState(station) === 'free';
  const match = useLiveMatch(clubId, free ? null : matchId);
  const label = station?.label ?? 'No station';
  const type = tileType(size, smallest, digitsOf(match));
  const { padding } = type;
  const call = match && (match.status === 'live' ? match.score.deuce && 'Deuce' : 'Finished');

  return (
    <View
      testID={`tile-${label}`}
      className="bg-hall-panel"
      style={{ ...size, padding, gap: padding / 2, borderRadius: padding * 2 }}
    >
      <View className="flex-row justify-between gap-2" style={{ paddingHorizontal: padding / 2 }}>
        <WallText size={type.label} className="shrink">
          {label}
        </WallText>
        {call && (
          <WallText size={type.label} className="shrink-0 text-hall-accent">
            {call}
          </WallText>
        )}
      </View>
      {match ? (
        <Play match={match} type={type} smallest={smallest} width={size.width - 3 * padding} />
      ) : (
        <View className="flex-1 items-center justify-center" style={{ paddingBottom: type.label }}>
          <WallText size={type.largestName * 1.3} className="text-hall-accent">
            Free
          </WallText>
        </View>
      )}
    </View>
  );
}

interface PlayProps {
  match: LiveMatch;
  type: TileType;
  smallest: number;
}

function Play({ width, ...props }: PlayProps & { width: number }): ReactElement {
  const { match, type, smallest } = props;
  const progress = liveProgress(match.setup, match.score) ?? formatLabel(match.setup);
  return (
    <>
      {SIDES.map((side) => (
        <SideRow key={side} side={side} {...props} />
      ))}
      <WallText
        size={Math.max(smallest, Math.min(type.label, fitLine(progress, width)))}
        className="text-center font-normal text-hall-muted"
      >
        {progress}
      </WallText>
    </>
  );
}

function markOf({ score }: LiveMatch, seat: Seat): { name: IconName; label: string } | null {
  if (score.winner === sideOf(seat)) return { name: 'emoji-events', label: 'Won' };
  if (score.server === seat) return { name: 'circle', label: 'Serving' };
  return score.breaker === seat ? { name: 'circle', label: 'Breaks' } : null;
}

function SideRow({ match, side, type, smallest }: PlayProps & { side: Side }): ReactElement {
  const { padding } = type;
  const team = match.players.filter(({ seat }) => sideOf(seat) === side);
  const box = { ...type.names, height: type.names.height / team.length };
  const size = Math.max(
    smallest,
    fitText(
      team.map(({ name }) => name),
      box,
      type.largestName,
    ),
  );
  const lines = linesIn(box.height, size);
  return (
    <View
      className="flex-1 flex-row items-center overflow-hidden"
      style={{
        backgroundColor: SIDE_COLORS[side],
        borderRadius: padding,
        paddingHorizontal: padding,
        gap: padding,
      }}
    >
      <View className="min-w-0 flex-1">
        {team.map(({ seat, name }) => {
          const mark = markOf(match, seat);
          return (
            <View key={seat} className="flex-row items-center" style={{ gap: padding }}>
              <View style={{ width: type.mark }}>
                {mark && <Icon {...mark} size={type.mark} color={colors.surface} />}
              </View>
              {lines === 1 ? (
                <NameText name={name} {...wallType(size)} />
              ) : (
                <WallText size={size} numberOfLines={lines} className="min-w-0 flex-1">
                  {name}
                </WallText>
              )}
            </View>
          );
        })}
      </View>
      <WallDigits testID={`wall-score-${side}`} size={type.score} style={scoreType(type.score)}>
        {shownScore(match.setup, match.score)[side]}
      </WallDigits>
    </View>
  );
}
