import {
  entrySetup,
  gameNoun,
  rulesOf,
  scoresLabel,
  startState,
  tryActions,
  type Game,
  type MatchState,
  type Players,
  type Setup,
  type TypedAction,
} from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Row } from '@/components/layout';
import { gameDetails, gameName, gameTitle } from '@/components/result/gameWording';
import { Banner } from '@/components/shared';
import { Button, Heading, Icon, IconButton, Text } from '@/components/ui';
import { colors } from '@/constants/theme';
import { useTask } from '@/hooks/shared/useTask';

import { GameForm } from './GameForm';
import { valuesOf, type GameValues } from './gameValues';

const SAVE = 'Save result';

interface ResultEditorProps {
  setup: Setup;
  players: Players;
  /** The actions of each game, as `typedGames` gives them. */
  value: readonly TypedAction[][];
  /** The game in which an unfinished match stopped. The next game's form starts from it. */
  stoppedAt?: Game;
  onChange: (games: TypedAction[][]) => void;
  /** Hears of every change to the open form, before its game is kept. */
  onTyping?: () => void;
  onSave: (actions: TypedAction[]) => Promise<unknown>;
}

/** The match before each game and after the last, as far as the games can be played. */
function statesThrough(setup: Setup, games: readonly TypedAction[][]): MatchState[] {
  let state = startState(setup);
  const states = [state];
  for (const actions of games) {
    const tried = tryActions(setup, state, actions);
    if (tried.problem) break;
    state = tried.state;
    states.push(state);
  }
  return states;
}

/** A points game opens on the final score alone, unless it has boards or part of one. */
function newGameValues(setup: Setup, earlier: readonly TypedAction[][], begun?: Game): GameValues {
  const empty = valuesOf(setup);
  if (begun && begun.scoreA + begun.scoreB > 0) {
    const { scoreA, scoreB, queen, seatPoints } = begun;
    return { ...empty, scoreA, scoreB, queen, ...seatPoints };
  }
  const finalsOnly = earlier.every((actions) => actions.at(-1)?.type === 'final');
  return rulesOf(setup).addsUp && finalsOnly ? { ...empty, kind: 'final' } : empty;
}

/** Takes a whole match, game by game. Any game can be opened again or removed. */
export function ResultEditor(props: ResultEditorProps): ReactElement {
  const { setup, players, value, stoppedAt, onChange, onTyping, onSave } = props;
  const { addsUp, bestOf } = rulesOf(setup);
  const states = statesThrough(entrySetup(setup), value);
  const played = value.slice(0, states.length - 1);
  const { games, finished } = states[played.length] as MatchState;
  const [reopened, setReopened] = useState(finished && played.length === 1 ? 0 : null);
  const editing = reopened !== null && reopened < played.length ? reopened : played.length;
  const before = states[editing] as MatchState;
  const save = useTask(() => onSave(played.flat()));

  const [stoppedIndex] = useState(value.length);
  const initial = value[editing]
    ? valuesOf(setup, value[editing])
    : newGameValues(setup, played, editing === stoppedIndex ? stoppedAt : undefined);
  const isWholeResult = ({ kind }: GameValues): boolean =>
    editing === 0 &&
    (kind === 'retire' || kind === 'written' || (bestOf === 1 && (kind === 'final' || !addsUp)));
  const nameOf = ({ kind }: GameValues): string =>
    addsUp && kind === 'final'
      ? `Set ${before.sets.length}`
      : gameName(setup, before.games, editing);
  const keep = (actions: TypedAction[], values: GameValues): unknown => {
    if (isWholeResult(values)) return onSave(actions);
    setReopened(null);
    return onChange([...value.slice(0, editing), actions, ...value.slice(editing + 1)]);
  };
  const remove = (index: number): void => {
    setReopened(null);
    onChange(value.filter((_, each) => each !== index));
  };

  return (
    <View className="gap-3">
      {games.slice(0, editing).map((game, index) => (
        <View key={index} className="-mr-3 flex-row items-center">
          <View className="flex-1">
            <Row
              title={gameTitle(setup, players, games, index)}
              subtitle={gameDetails(setup, players, game) || undefined}
              trailing={
                <>
                  <Text variant="score">{scoresLabel(game)}</Text>
                  <Icon name="edit" label="Edit" size={20} color={colors.muted} />
                </>
              }
              onPress={() => setReopened(index)}
            />
          </View>
          <IconButton
            icon="delete-outline"
            label={`Remove ${gameName(setup, games, index).toLowerCase()}`}
            onPress={() => remove(index)}
          />
        </View>
      ))}
      {before.finished ? (
        <>
          {value.length > played.length && (
            <Banner
              tone="warning"
              text={`The match ends here, so any later ${gameNoun(setup).toLowerCase()} is left out.`}
            />
          )}
          <Button label={SAVE} busy={save.busy} onPress={save.run} />
          <Banner tone="error" text={save.error} />
        </>
      ) : (
        <>
          {(editing > 0 || (!addsUp && !isWholeResult(initial))) && (
            <Heading level={3}>{nameOf(initial)}</Heading>
          )}
          <GameForm
            afterwards
            key={`${editing} of ${value.length}, ${initial.kind}`}
            setup={setup}
            players={players}
            before={before}
            initial={initial}
            submitLabel={(values) =>
              isWholeResult(values) ? SAVE : `Keep ${nameOf(values).toLowerCase()}`
            }
            onDraft={onTyping}
            onSave={keep}
          />
        </>
      )}
    </View>
  );
}
