import { scoreOf, scoreSchema, sideName, SIDES } from '@club-scoreboard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Scores } from '@/components/scoreForms';

import type { ScoreboardLayout } from '../frame/scoreboardLayout';
import { ScoreboardText } from '../text/ScoreboardText';
import { fitText, linesIn } from '../text/fitText';
import { Half, Halves, type ScoreboardProps } from '../Half';
import { Score } from '../Score';

const WIDEST_FORM = 480;

export function formWidth({ half }: ScoreboardLayout): number {
  return Math.min(half.width, WIDEST_FORM);
}

/** Shows the match score, or with a `draft` the numbers being entered. */
export function TypedScore({
  match,
  layout,
  draft,
}: ScoreboardProps & { draft?: Scores }): ReactElement {
  const { half, sideBySide, banner, callSize } = layout;
  const width = sideBySide ? half.width - formWidth(layout) / 2 : half.width / 2;
  const names = { width: width - 16, height: callSize * 2.6 };
  const score = { width, height: Math.min(half.height * 0.34, width * 0.9) };
  const box = sideBySide ? { width, height: half.height * 0.6 } : score;
  const size = fitText(
    SIDES.map((side) => sideName(match.players, side)),
    names,
    callSize * (sideBySide ? 1 : 0.85),
  );
  return (
    <View style={sideBySide ? { flex: 1 } : { height: banner + names.height + score.height }}>
      <Halves sideBySide first="A">
        {SIDES.map((side) => (
          <Half key={side} match={match} layout={layout} side={side} scores={false}>
            <Score
              matchId={match.id}
              side={side}
              box={box}
              draft={draft && scoreSchema.catch(0).parse(scoreOf(draft, side))}
            />
            <View style={[names, { marginBottom: sideBySide ? half.height * 0.12 : 0 }]}>
              <ScoreboardText
                size={size}
                numberOfLines={linesIn(names.height, size)}
                style={{ textAlign: 'center' }}
              >
                {sideName(match.players, side)}
              </ScoreboardText>
            </View>
          </Half>
        ))}
      </Halves>
    </View>
  );
}
