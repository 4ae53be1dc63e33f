import {
  bestOf,
  currentGame,
  scoreOf,
  scoreSchema,
  sideName,
  SIDES,
  type MatchState,
} from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';

import { QuickScoreForm, SimpleBoardForm, type BoardEntry, type Scores } from '@/components/entry';
import { Card } from '@/components/layout';
import { GameList } from '@/components/result/GameList';
import { Heading } from '@/components/ui';
import { colors } from '@/constants/theme';
import { playOrThrow } from '@/hooks/board/play';
import type { MatchFacts } from '@/hooks/board/useMatchFacts';
import { useMatch } from '@/hooks/useMatch';

import { BoardFrame, type FrameProps } from './BoardFrame';
import type { BoardLayout } from './boardLayout';
import { BoardText } from './BoardText';
import { fitText, linesIn } from './fitText';
import { Half, Halves, type BoardProps } from './Half';
import { Digits, Score } from './Score';
import { ScorerKey } from './ScorerKey';

const WIDEST_FORM = 480;

function formWidth({ half }: BoardLayout): number {
  return Math.min(half.width, WIDEST_FORM);
}

/** Shows the match score, or with a `draft` the numbers being entered. */
function MatchScore({ match, layout, draft }: BoardProps & { draft?: Scores }): ReactElement {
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
            {draft ? (
              <Digits
                side={side}
                box={box}
                score={scoreSchema.catch(0).parse(scoreOf(draft, side))}
              />
            ) : (
              <Score matchId={match.id} side={side} box={box} />
            )}
            <View style={[names, { marginBottom: sideBySide ? half.height * 0.12 : 0 }]}>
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

interface GameFormProps {
  match: MatchFacts;
  state: MatchState;
  onDraft: (scores: Scores) => void;
}

function GameForm({ match, state, onDraft }: GameFormProps): ReactElement {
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
        onDraft={onDraft}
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
  const [draft, setDraft] = useState<Scores>({ scoreA: 0, scoreB: 0 });
  if (!state) return null;

  const scoring = match.role === 'scorer';
  const oneQuickGame = scoring && match.setup.sport === 'tt' && bestOf(match.setup) === 1;
  return (
    <BoardFrame {...frame}>
      <KeyboardAvoidingView
        behavior="padding"
        style={{ flex: 1, flexDirection: 'row', backgroundColor: colors.page }}
      >
        {layout.sideBySide && (
          <MatchScore match={match} layout={layout} draft={oneQuickGame ? draft : undefined} />
        )}
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          style={layout.sideBySide ? { flexGrow: 0, width: formWidth(layout) } : { flex: 1 }}
          contentContainerStyle={{ flexGrow: 1 }}
        >
          {layout.sideBySide || oneQuickGame ? (
            <View style={{ height: layout.banner - 8 }} />
          ) : (
            <MatchScore match={match} layout={layout} />
          )}
          <View
            className="w-full max-w-column gap-3 self-center p-4"
            style={layout.sideBySide && { marginVertical: 'auto' }}
          >
            {oneQuickGame && <Heading>Final score</Heading>}
            {scoring && <GameForm key={logLength} match={match} state={state} onDraft={setDraft} />}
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
