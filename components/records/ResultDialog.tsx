import {
  bestOf,
  entriesOf,
  entrySetup,
  gameNoun,
  playEntries,
  scoreOf,
  type Entry,
  type Game,
  type Players,
  type Setup,
} from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';

import { QuickScoreForm, SimpleBoardForm } from '@/components/scoreForms';
import { Row } from '@/components/layout';
import { gameTitle, queenLine } from '@/components/result/GameList';
import { Banner, DiscardDialog } from '@/components/shared';
import { Button, Dialog, Heading, Icon, Text } from '@/components/ui';
import { colors } from '@/constants/theme';
import { useTask } from '@/hooks/shared/useTask';

const SAVE = 'Save result';

interface GameFormProps {
  setup: Setup;
  players: Players;
  game: Game | undefined;
  submitLabel: string;
  onSave: (entries: Entry[]) => unknown;
}

function GameForm({ game, onSave, ...props }: GameFormProps): ReactElement {
  return props.setup.sport === 'tt' ? (
    <QuickScoreForm {...props} initial={game} onSave={(final) => onSave([final])} />
  ) : (
    <SimpleBoardForm
      {...props}
      initial={game && { ...game, points: game.winner ? scoreOf(game, game.winner) : 0 }}
      onSave={({ queen, winner, points }) =>
        onSave([
          { type: 'queen', by: queen },
          { type: 'board', winner, points },
        ])
      }
    />
  );
}

interface ResultDialogProps {
  title: string;
  setup: Setup;
  players: Players;
  /** What is known so far, to start from. */
  games: readonly Game[];
  onSave: (entries: Entry[]) => Promise<void>;
  onClose: () => void;
}

/** Takes a whole match, game by game, in the forms of Quick and Simple mode. */
export function ResultDialog(props: ResultDialogProps): ReactElement {
  const { title, players, games, onSave, onClose } = props;
  const setup = entrySetup(props.setup);
  const oneGame = bestOf(setup) === 1;
  const [drafts, setDrafts] = useState(() => games.map((game) => entriesOf(setup, game)));
  const [reopened, setReopened] = useState<number | null>(null);
  const [asking, setAsking] = useState(false);

  const { entries, decided, finished } = playEntries(setup, drafts);
  const editing = oneGame ? 0 : (reopened ?? (finished ? null : decided.length));
  const submit = async (result: Entry[]): Promise<void> => {
    await onSave(result);
    onClose();
  };
  const save = useTask(() => submit(entries));
  const keepGame = (index: number, game: Entry[]): void => {
    setDrafts([...drafts.slice(0, index), game, ...drafts.slice(index + 1)]);
    setReopened(null);
  };

  const gameRow = (game: Game, index: number): ReactElement => (
    <Row
      key={index}
      title={gameTitle(setup, players, game, index)}
      subtitle={queenLine(players, game) ?? undefined}
      trailing={
        <>
          <Text variant="score">{`${game.scoreA}–${game.scoreB}`}</Text>
          <Icon name="edit" label="Edit" size={20} color={colors.muted} />
        </>
      }
      onPress={() => setReopened(index)}
    />
  );

  return (
    <>
      <Dialog
        open
        title={title}
        onClose={() => setAsking(!asking)}
        footer={
          <>
            <Button variant="outline" label="Cancel" onPress={onClose} />
            {editing === null && <Button label={SAVE} busy={save.busy} onPress={save.run} />}
          </>
        }
      >
        {decided.slice(0, editing ?? undefined).map(gameRow)}
        {editing !== null && !oneGame && (
          <Heading level={3}>{`${gameNoun(setup)} ${editing + 1}`}</Heading>
        )}
        {editing !== null && (
          <GameForm
            key={`form ${editing}`}
            setup={setup}
            players={players}
            game={decided[editing] ?? games[editing]}
            submitLabel={oneGame ? SAVE : `Keep ${gameNoun(setup).toLowerCase()} ${editing + 1}`}
            onSave={oneGame ? submit : (game) => keepGame(editing, game)}
          />
        )}
        <Banner tone="error" text={save.error} />
      </Dialog>
      <DiscardDialog open={asking} onConfirm={onClose} onClose={() => setAsking(false)} />
    </>
  );
}
