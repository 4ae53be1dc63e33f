import { rulesOf, scoreOf, scoreSchema, SIDES } from '@club-scoreboard/core';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GameList } from '@/components/result/GameList';
import { AboveKeyboard, Heading } from '@/components/ui';
import { colors } from '@/constants/theme';
import { useMatch } from '@/hooks/device/useMatch';

import { ScoreboardFrame, type FrameProps } from '../frame/ScoreboardFrame';
import { ScorerKey } from '../frame/ScorerKey';
import { Halves, type ScoreboardProps } from '../Half';
import { ScoreHalf } from '../ScoreHalf';
import { ScorerForm } from './ScorerForm';
import { useGameDraft } from './useGameDraft';

/** A single Quick game has no score until it is saved, so its halves show what is being typed. */
function TypedHalves({
  showsDraft,
  ...props
}: ScoreboardProps & { showsDraft: boolean }): ReactElement {
  const { values } = useGameDraft(props.match);
  return (
    <Halves sideBySide={props.layout.sideBySide} first="A">
      {SIDES.map((side) => (
        <ScoreHalf
          key={side}
          side={side}
          draft={showsDraft ? scoreSchema.catch(0).parse(scoreOf(values, side)) : undefined}
          {...props}
        />
      ))}
    </Halves>
  );
}

/** Quick and Simple mode: the match score, and a form for the game just played. */
export function TypedScoreboard(frame: FrameProps): ReactElement {
  const { match, layout } = frame;
  const { setup, players } = match;
  const { place, size } = layout.panel;
  const { bottom } = useSafeAreaInsets();
  const saved = useMatch(match.id, ({ state }) => state.games.filter((game) => game.winner)) ?? [];

  const scoring = match.role === 'scorer';
  const oneQuickGame = scoring && setup.sport === 'tt' && rulesOf(setup).bestOf === 1;
  const wide = place === 'below';
  const keyInBar = wide && layout.landscape;
  const scorerKey = !keyInBar && <ScorerKey match={match} tone="light" grow={!scoring} />;
  const halves = <TypedHalves match={match} layout={layout} showsDraft={oneQuickGame} />;
  const panelStyle = {
    below: { flexGrow: 0, height: size },
    beside: { flexGrow: 0, width: size },
    scrolling: { flex: 1 },
  }[place];

  return (
    <AboveKeyboard inset={bottom}>
      <ScoreboardFrame
        {...frame}
        keys={keyInBar ? [<ScorerKey key="scorer" match={match} />] : undefined}
      >
        <View style={{ flex: 1, flexDirection: wide ? 'column' : 'row' }}>
          {place !== 'scrolling' && halves}
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            style={[panelStyle, { backgroundColor: colors.surface }]}
            contentContainerStyle={{ flexGrow: 1 }}
          >
            {place === 'scrolling' && !oneQuickGame ? (
              <View style={{ height: layout.half.height }}>{halves}</View>
            ) : (
              !wide && <View style={{ height: layout.banner - 8 }} />
            )}
            <View className="grow gap-3 px-4 py-3">
              {oneQuickGame && !wide && <Heading>Final score</Heading>}
              {scoring ? (
                <ScorerForm
                  match={match}
                  keySize={wide ? layout.keySize : undefined}
                  undoKey={scorerKey}
                />
              ) : (
                <View className="flex-row">{scorerKey}</View>
              )}
              {!(scoring && wide) && <GameList setup={setup} players={players} games={saved} />}
            </View>
          </ScrollView>
        </View>
      </ScoreboardFrame>
    </AboveKeyboard>
  );
}
