import { bestOf, currentGame, type MatchState } from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { QuickScoreForm, SimpleBoardForm, type BoardEntry, type Scores } from '@/components/scoreForms';
import { Card } from '@/components/layout';
import { GameList } from '@/components/result/GameList';
import { AboveKeyboard, Heading } from '@/components/ui';
import { colors } from '@/constants/theme';
import { playOrThrow } from '@/hooks/scoreboard/play';
import type { MatchFacts } from '@/hooks/scoreboard/useMatchFacts';
import { useMatch } from '@/hooks/device/useMatch';

import { ScoreboardFrame, type FrameProps } from '../frame/ScoreboardFrame';
import { TypedScore, formWidth } from './TypedScore';
import { ScorerKey } from '../frame/ScorerKey';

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
export function TypedScoreboard(frame: FrameProps): ReactElement | null {
  const { match, layout } = frame;
  const { bottom } = useSafeAreaInsets();
  const state = useMatch(match.id, (held) => held.state);
  const logLength = useMatch(match.id, (held) => held.events.length);
  const [draft, setDraft] = useState<Scores>({ scoreA: 0, scoreB: 0 });
  if (!state) return null;

  const scoring = match.role === 'scorer';
  const oneQuickGame = scoring && match.setup.sport === 'tt' && bestOf(match.setup) === 1;
  return (
    <AboveKeyboard inset={bottom}>
      <ScoreboardFrame {...frame}>
        <View style={{ flex: 1, flexDirection: 'row', backgroundColor: colors.page }}>
          {layout.sideBySide && (
            <TypedScore match={match} layout={layout} draft={oneQuickGame ? draft : undefined} />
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
              <TypedScore match={match} layout={layout} />
            )}
            <View
              className="w-full max-w-column gap-3 self-center p-4"
              style={layout.sideBySide && { marginVertical: 'auto' }}
            >
              {oneQuickGame && <Heading>Final score</Heading>}
              {scoring && (
                <GameForm key={logLength} match={match} state={state} onDraft={setDraft} />
              )}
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
        </View>
      </ScoreboardFrame>
    </AboveKeyboard>
  );
}
