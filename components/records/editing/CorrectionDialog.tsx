import {
  currentGame,
  personNameSchema,
  TakenNames,
  typedGames,
  type Entry,
  type Game,
  type MatchRecord,
} from '@club-scoreboard/core';
import { useState, type ReactElement, type ReactNode } from 'react';

import { FormatRow } from '@/components/seating/FormatRow';
import { Banner, Labelled } from '@/components/shared';
import { Button, Input, Switch } from '@/components/ui';
import { correctResult } from '@/hooks/records/actions';
import { correctCasualGame } from '@/hooks/records/casualGames';
import { useNightRecord } from '@/hooks/records/reads';
import type { RecordedMatch } from '@/hooks/records/useMatchRecord';
import { useVersionedSave } from '@/hooks/records/useVersionedSave';
import { showToast } from '@/stores/toast';

import { correctionLabel } from '../wording';
import { chosenSeats, ResultDialog, type Draft, type DraftProps } from './ResultDialog';
import { SeatPicker } from './SeatPicker';

interface CorrectionProps {
  match: RecordedMatch;
  /** To start from, in place of the match's own. */
  games?: readonly Game[];
  onClose: () => void;
}

interface CorrectionDialogProps extends CorrectionProps {
  notice?: ReactNode;
  playerFields: (props: DraftProps) => ReactNode;
  onSave: (draft: Draft, entries: Entry[], version?: number) => Promise<MatchRecord | void>;
}

function CorrectionDialog(props: CorrectionDialogProps): ReactElement {
  const { match, games = match.games, notice, playerFields, onSave, onClose } = props;
  const [showsLineUp, setShowsLineUp] = useState(false);
  const save = useVersionedSave(match);
  const { setup, players } = match;
  const last = currentGame({ games });

  const above = ({ draft, change }: DraftProps): ReactElement => (
    <>
      {notice}
      {showsLineUp ? (
        <>
          <FormatRow
            hideMode
            hideTeamSize
            value={draft.setup}
            players={draft.players}
            onChange={(to) => change({ setup: to })}
          />
          {playerFields({ draft, change })}
        </>
      ) : (
        <Button
          variant="outline"
          label="Change the format or players"
          onPress={() => setShowsLineUp(true)}
        />
      )}
    </>
  );

  return (
    <ResultDialog
      title={correctionLabel(match)}
      initial={{ setup, players, games: typedGames(setup, games) }}
      stoppedAt={last.winner || last.ending ? undefined : last}
      above={above}
      onSave={(draft, entries) => save((version) => onSave(draft, entries, version))}
      onSaved={() => {
        showToast('Result saved');
        onClose();
      }}
      onClose={onClose}
    />
  );
}

export function ClubCorrectionDialog({
  club,
  ...props
}: CorrectionProps & { club: { id: string; sessionId: string } }): ReactElement {
  const people = useNightRecord(club.id, club.sessionId).data?.people ?? [];
  const [restores, setRestores] = useState(false);
  return (
    <CorrectionDialog
      {...props}
      notice={
        props.match.status === 'void' && (
          <>
            <Banner text="This result is void, and stays so unless you restore it." />
            <Switch label="Restore it too" value={restores} onChange={setRestores} />
          </>
        )
      }
      playerFields={(fields) => <SeatPicker clubId={club.id} people={people} {...fields} />}
      onSave={({ setup, players }, entries, version) => {
        const edit = { setup, entries, version, players: chosenSeats(players), voided: !restores };
        return correctResult({ clubId: club.id, matchId: props.match.id }, edit);
      }}
    />
  );
}

function nameProblem(name: string): string | undefined {
  return personNameSchema.safeParse(name).error?.issues[0]?.message;
}

function nameFields({ draft: { players }, change }: DraftProps): ReactNode {
  return players.map((player, index) => (
    <Labelled key={player.seat} label={`Player ${index + 1}`} error={nameProblem(player.name)}>
      <Input
        aria-label={`Player ${index + 1}`}
        autoCorrect={false}
        value={player.name}
        onChangeText={(name) =>
          change({ players: players.map((each) => (each === player ? { ...each, name } : each)) })
        }
      />
    </Labelled>
  ));
}

export function CasualCorrectionDialog(props: CorrectionProps): ReactElement {
  return (
    <CorrectionDialog
      {...props}
      playerFields={nameFields}
      onSave={async ({ setup, players }, entries, version) => {
        const problem = players.map(({ name }) => nameProblem(name)).find(Boolean);
        if (problem) throw new Error(problem);
        const taken = new TakenNames([]);
        const names = players.map(({ seat, name }) => ({
          seat,
          name: taken.take(personNameSchema.parse(name)),
        }));
        return correctCasualGame(props.match.id, { setup, entries, version, names });
      }}
    />
  );
}
