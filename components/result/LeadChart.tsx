import {
  leadsByGame,
  rulesOf,
  sideName,
  SIDES,
  type MatchState,
  type Players,
  type Setup,
  type Side,
} from '@club-scoreboard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Card } from '@/components/layout';
import { SIDE_COLORS } from '@/components/setup';
import { Heading, Icon, Text } from '@/components/ui';
import { colors } from '@/constants/theme';

const BAR_WIDTH = 0.76;
/** A short game keeps slim bars, and a close one short bars. */
const FEWEST_BARS = 20;
const LEAST_SPAN = 5;

function biggestLead(leads: readonly number[], side: Side): number {
  return Math.max(0, ...leads.map((lead) => (side === 'A' ? lead : -lead)));
}

function describeLeads(players: Players, leads: readonly number[]): string {
  return SIDES.map((side) => {
    const most = biggestLead(leads, side);
    return `${sideName(players, side)} ${most ? `led by up to ${most}` : 'never led'}`;
  }).join('. ');
}

/** One path for all of a side's bars, in units of one point across and one point of lead up. */
function barsPath(leads: readonly number[], side: Side): string {
  return leads
    .map((lead, index) =>
      (side === 'A' ? lead > 0 : lead < 0) ? `M${index} 0v${-lead}h${BAR_WIDTH}V0z` : '',
    )
    .join('');
}

interface BarsProps {
  leads: readonly number[];
  label: string;
  height: number;
}

function Bars({ leads, label, height }: BarsProps): ReactElement {
  const [above, below] = [biggestLead(leads, 'A'), biggestLead(leads, 'B')];
  const span = Math.max(LEAST_SPAN, above + below) * 1.04;
  const top = -above - (span - above - below) / 2;
  const width = Math.max(FEWEST_BARS, leads.length);
  return (
    <View accessible role="img" aria-label={label}>
      <Svg
        width="100%"
        height={height}
        viewBox={`0 ${top} ${width} ${span}`}
        preserveAspectRatio="none"
      >
        <Path d={`M0 0H${width}`} stroke={colors.field} strokeWidth={span / height} />
        {SIDES.map((side) => (
          <Path key={side} d={barsPath(leads, side)} fill={SIDE_COLORS[side]} />
        ))}
      </Svg>
    </View>
  );
}

interface LeadChartProps {
  setup: Setup;
  state: MatchState;
  players: Players;
  /** Of a single game's bars. Several games get half as much each. */
  height?: number;
}

/** The lead after each point, game by game. Nothing, where no point was tapped. */
export function LeadChart({
  setup,
  state,
  players,
  height = 112,
}: LeadChartProps): ReactElement | null {
  const games = leadsByGame(setup, state);
  if (games.length === 0) return null;
  const several = games.length > 1;
  return (
    <Card testID="lead-chart">
      <View>
        <Heading className="text-base">How it went</Heading>
        <Text variant="caption">The lead after each point</Text>
      </View>
      {games.map(({ game, leads }) => (
        <View key={game}>
          {several && (
            <Text variant="caption">{`${rulesOf(setup).addsUp ? 'Set' : 'Game'} ${game}`}</Text>
          )}
          <Bars
            leads={leads}
            label={describeLeads(players, leads)}
            height={several ? height / 2 : height}
          />
        </View>
      ))}
      <View aria-hidden className="flex-row flex-wrap gap-x-4">
        {SIDES.map((side) => (
          <View key={side} className="shrink flex-row items-center gap-1">
            <Icon name={side === 'A' ? 'north' : 'south'} size={16} color={SIDE_COLORS[side]} />
            <Text variant="caption" className="shrink">
              {sideName(players, side)} ahead
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
