import {
  fillsEverySeat,
  type ChosenSeat,
  type Entry,
  type Game,
  type Seated,
  type Setup,
} from '@club-scoreboard/core';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';

import { ResultEditor } from '@/components/scoreForms';
import { Banner, DiscardDialog } from '@/components/shared';
import { Button, Dialog } from '@/components/ui';

export interface Draft {
  setup: Setup;
  players: readonly Seated[];
  games: Entry[][];
}

export interface DraftProps {
  draft: Draft;
  change: (changes: Partial<Draft>) => void;
}

export function chosenSeats(players: Draft['players']): ChosenSeat[] {
  return players.map(({ seat, playerId }) => ({ seat, playerId: playerId ?? undefined }));
}

interface ResultDialogProps {
  title: string;
  initial: Draft;
  /** The game that was in play, in a match that has no result. */
  stoppedAt?: Game;
  above?: (props: DraftProps) => ReactNode;
  closeLabel?: string;
  onSave: (draft: Draft, entries: Entry[]) => Promise<unknown>;
  /** Follows a save, unless more was typed while that ran. */
  onSaved: (draft: Draft, entries: Entry[]) => void;
  onClose: () => void;
}

/** Takes a whole match. Nothing that was typed into it is dropped without a question. */
export function ResultDialog(props: ResultDialogProps): ReactElement {
  const { title, above, closeLabel = 'Cancel', onSave, onSaved, onClose } = props;
  const [draft, setDraft] = useState(props.initial);
  const [asking, setAsking] = useState(false);
  const [savedEarlier, setSavedEarlier] = useState(false);
  const edits = useRef(0);
  const { setup, players, games } = draft;

  const noteEdit = (): void => void (edits.current += 1);
  const change = (changes: Partial<Draft>): void => {
    noteEdit();
    setDraft((before) => ({ ...before, ...changes }));
  };
  const save = async (entries: Entry[]): Promise<void> => {
    const editsSent = edits.current;
    await onSave(draft, entries);
    if (edits.current === editsSent) onSaved(draft, entries);
    else setSavedEarlier(true);
  };
  const cancel = (): void => (edits.current > 0 ? setAsking(!asking) : onClose());

  return (
    <>
      <Dialog
        open
        title={title}
        onClose={cancel}
        footer={<Button variant="outline" label={closeLabel} onPress={cancel} />}
      >
        {above?.({ draft, change })}
        {fillsEverySeat(players, setup.teamSize) && (
          <ResultEditor
            key={setup.sport + setup.teamSize}
            setup={setup}
            players={players}
            value={games}
            stoppedAt={props.stoppedAt}
            onChange={(typed) => change({ games: typed })}
            onTyping={noteEdit}
            onSave={save}
          />
        )}
        {savedEarlier && <Banner text="Saved, but not what you typed while it was saving." />}
      </Dialog>
      <DiscardDialog open={asking} onConfirm={onClose} onClose={() => setAsking(false)} />
    </>
  );
}
