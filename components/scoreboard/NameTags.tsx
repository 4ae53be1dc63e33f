import {
  isolated,
  nameAt,
  seatsOfSide,
  sideName,
  SIDES,
  type Players,
  type Seat,
  type Sport,
} from '@club-scoreboard/core';
import { memo, useDeferredValue, useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SERVE_ICONS } from '@/components/setup';
import { Icon } from '@/components/ui';
import { colors } from '@/constants/theme';
import { useMatch } from '@/hooks/device/useMatch';

import { ScoreboardText } from './text/ScoreboardText';
import { fitLine, fitText, linesIn, type Box } from './text/fitText';
import type { SideProps } from './Half';
import { Zone } from './frame/Zone';

interface TagFit {
  stacked: boolean;
  /** The room for one tag. */
  cell: Box;
  size: number;
  padding: number;
}

const BORDER = 2;
const INSET = BORDER + 2;

/**
 * One size for every tag, whoever serves. Partners share a line if it reads nearly as large as
 * any other way; otherwise each gets half of the zone, across or down.
 */
function fitTags(players: Players, zone: Box, largest: number): TagFit {
  const padding = Math.round(largest * 0.4);
  const edges = 2 * (padding + BORDER);
  // "serves" with its icon is about as wide as this.
  const duty = 'receives.';
  const texts = players.map(({ name }) => `${name} ${duty}`);
  const fit = (columns: number, rows: number): TagFit => {
    const cell = { width: zone.width / columns, height: zone.height / rows };
    const inner = { width: cell.width - edges, height: cell.height - 2 * INSET };
    return { stacked: rows > 1, cell, padding, size: fitText(texts, inner, largest) };
  };
  if (players.length <= 2) return fit(1, 1);

  const [beside, stacked] = [fit(2, 1), fit(1, 2)];
  const words = players.flatMap(({ name }) => name.split(' '));
  const unbroken = Math.min(...words.map((word) => fitLine(word, beside.cell.width - edges)));
  const halved = stacked.size > Math.min(beside.size, unbroken) ? stacked : beside;
  const lineSizes = SIDES.map((side) =>
    fitLine(`${sideName(players, side).replace(' & ', ' ')} ${duty}`, zone.width - 2 * edges),
  );
  const size = Math.min(Math.floor(largest), ...lineSizes);
  return size >= halved.size * 0.85 ? { stacked: false, cell: zone, padding, size } : halved;
}

/** Always there, since at deuce it would be built and dropped at every point. */
const ServeMark = memo(function ServeMark({
  sport,
  size,
}: {
  sport: Sport;
  size: number;
}): ReactElement {
  return <Icon name={SERVE_ICONS[sport]} size={size} color={colors.hall.DEFAULT} />;
});

interface TagProps {
  sport: Sport;
  name: string;
  fit: TagFit;
}

type Duty = 'serves' | 'receives' | null;

const Tag = memo(function Tag({
  sport,
  name,
  fit,
  duty,
}: TagProps & { duty?: Duty }): ReactElement {
  const { cell, size, padding } = fit;
  const serves = duty === 'serves';
  const room = {
    maxWidth: cell.width,
    maxHeight: cell.height,
    minHeight: Math.min(cell.height, size * 1.9),
  };
  return (
    <View
      testID={duty ? (serves ? 'server' : 'receiver') : undefined}
      style={[
        styles.tag,
        duty && styles[duty],
        { ...room, paddingHorizontal: padding, borderRadius: size, gap: size * 0.2 },
      ]}
    >
      <View style={!serves && styles.hidden}>
        <ServeMark sport={sport} size={size} />
      </View>
      <ScoreboardText
        size={size}
        color={serves ? colors.hall.DEFAULT : colors.surface}
        numberOfLines={linesIn(cell.height - 2 * INSET, size)}
        style={styles.name}
      >
        {duty ? `${isolated(name)} ${sport === 'tt' ? duty : 'breaks'}` : name}
      </ScoreboardText>
    </View>
  );
});

function NameTag({
  matchId,
  seat,
  ...tag
}: TagProps & { matchId: string; seat: Seat }): ReactElement {
  const duty = useMatch(matchId, ({ setup, state }): Duty => {
    if (setup.mode === 'quick') return null;
    if (state.server === seat) return 'serves';
    return setup.sport === 'tt' && setup.teamSize === 2 && state.receiver === seat
      ? 'receives'
      : null;
  });
  // A slow device draws the score first.
  return <Tag {...tag} duty={useDeferredValue(duty)} />;
}

/** A side's players. The server is a filled pill and the receiver an outlined one, both in words. */
export function NameTags({ match, layout, side, zone }: SideProps & { zone: Box }): ReactElement {
  const { id, players, setup } = match;
  const largest = layout.callSize * Math.min(useWindowDimensions().fontScale, 1.5);
  const fit = useMemo(() => fitTags(players, zone, largest), [players, zone, largest]);
  return (
    <Zone size={zone} style={[styles.zone, { flexDirection: fit.stacked ? 'column' : 'row' }]}>
      {seatsOfSide(side, setup.teamSize).map((seat) => (
        <NameTag
          key={seat}
          matchId={id}
          sport={setup.sport}
          seat={seat}
          name={nameAt(players, seat)}
          fit={fit}
        />
      ))}
    </Zone>
  );
}

const styles = StyleSheet.create({
  zone: { alignItems: 'center', justifyContent: 'center' },
  tag: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: INSET - BORDER,
    borderWidth: BORDER,
    borderColor: 'transparent',
  },
  serves: { borderColor: colors.surface, backgroundColor: colors.surface },
  receives: { borderColor: colors.surface },
  name: { textAlign: 'center' },
  hidden: { display: 'none' },
});
