import { bestOf, currentGame, sideName, SIDES, type MatchState } from '@club-scoreboard/core';
import type { ReactElement } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';

import { QuickScoreForm, SimpleBoardForm, type BoardEntry } from '@/components/entry';
import { Card } from '@/components/layout';
import { GameList } from '@/components/result/GameList';
import { Heading } from '@/components/ui';
import { colors } from '@/constants/theme';
import { playOrThrow } from '@/hooks/board/play';
import type { MatchFacts } from '@/hooks/board/useMatchFacts';
import { useMatch } from '@/hooks/useMatch';

import { BoardFrame, type FrameProps } from './BoardFrame';
import { BoardText } from './BoardText';
import { fitText, linesIn } from './fitText';
import { Half, Halves, type BoardProps } from './Half';
import { Score } from './Score';
import { ScorerKey } from './ScorerKey';

function MatchScore({ match, layout }: BoardProps): ReactElement {
  const { half, sideBySide, banner, callSize } = layout;
  const width = half.width / 2;
  const names = { width: width - 16, height: callSize * 2.6 };
  const score = { width, height: Math.min(half.height * 0.34, width * 0.9) };
  const size = fitText(
    SIDES.map((side) => sideName(match.players, side)),
    names,
    callSize * 0.85,
  );
  return (
    <View style={sideBySide ? { flex: 1 } : { height: banner + names.height + score.height }}>
      <Halves sideBySide first="A">
        {SIDES.map((side) => (
          <Half key={side} match={match} layout={layout} side={side} scores={false}>
            <Score matchId={match.id} side={side} box={sideBySide ? { ...half, width } : score} />
            <View style={[names, { marginBottom: sideBySide ? half.height * 0.2 : 0 }]}>
              <BoardText
                size={size}
                numberOfLines={linesIn(names.height, size)}
                style={{ textAlign: 'center' }}
              >
                {sideName(match.players, side)}
              </BoardText>
            </View>
          </Half>
        ))}
      </Halves>
    </View>
  );
}

function GameForm({ match, state }: { match: MatchFacts; state: MatchState }): ReactElement {
  const { id, setup, players } = match;
  // A saved game that Undo just took back comes up again, to be put right.
  const undone = useMatch(id, ({ events }) =>
    events.at(-1)?.type === 'undo' ? events.at(-2) : undefined,
  );
  if (setup.sport === 'tt') {
    return (
      <QuickScoreForm
        setup={setup}
        players={players}
        initial={undone?.type === 'final' ? undone : undefined}
        onSave={(action) => playOrThrow(id, action)}
      />
    );
  }
  const answered = currentGame(state).queen;
  const save = ({ queen, winner, points }: BoardEntry): void => {
    if (queen !== answered) playOrThrow(id, { type: 'queen', by: queen });
    playOrThrow(id, { type: 'board', winner, points });
  };
  return (
    <Card>
      <SimpleBoardForm
        setup={setup}
        players={players}
        initial={{ ...(undone?.type === 'board' && undone), queen: answered }}
        onSave={save}
      />
    </Card>
  );
}

/** Quick and Simple mode: the match score, and a form for the game just played. */
export function EntryBoard(frame: FrameProps): ReactElement | null {
  const { match, layout } = frame;
  const state = useMatch(match.id, (held) => held.state);
  const logLength = useMatch(match.id, (held) => held.events.length);
  if (!state) return null;

  const scoring = match.role === 'scorer';
  const oneQuickGame = scoring && match.setup.sport === 'tt' && bestOf(match.setup) === 1;
  return (
    <BoardFrame {...frame}>
      <KeyboardAvoidingView
        behavior="padding"
        style={{ flex: 1, flexDirection: 'row', backgroundColor: colors.page }}
      >
        {layout.sideBySide && !oneQuickGame && <MatchScore match={match} layout={layout} />}
        <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" style={{ flex: 1 }}>
          {layout.sideBySide || oneQuickGame ? (
            <View style={{ height: layout.banner - 8 }} />
          ) : (
            <MatchScore match={match} layout={layout} />
          )}
          <View className="w-full max-w-column gap-3 self-center p-4">
            {oneQuickGame && <Heading>Final score</Heading>}
            {scoring && <GameForm key={logLength} match={match} state={state} />}
            <View className="flex-row">
              <ScorerKey match={match} tone="light" grow />
            </View>
            <GameList
              setup={match.setup}
              players={match.players}
              games={state.games.filter((game) => game.winner)}
            />
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </BoardFrame>
  );
}
