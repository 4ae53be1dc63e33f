import {
  defaultSetup,
  formatLabel,
  gameScores,
  matchTitle,
  unfinishedAmong,
  type MatchSummary,
  type NightRecord,
  type Sport,
} from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';

import { Row } from '@/components/layout';
import { clockTime } from '@/components/shared';
import { Button, Dialog, Text } from '@/components/ui';
import { addResult, newId } from '@/hooks/records/actions';
import { showToast } from '@/stores/toast';

import { CorrectionDialog } from './CorrectionDialog';
import { LineUpDialog, type NamedLineUp } from './LineUpDialog';
import { ResultDialog } from './ResultDialog';

interface OfferProps {
  matches: MatchSummary[];
  onChoose: (match: MatchSummary | 'new') => void;
  onClose: () => void;
}

function UnfinishedOffer({ matches, onChoose, onClose }: OfferProps): ReactElement {
  return (
    <Dialog
      open
      title="Is it this match?"
      onClose={onClose}
      footer={
        <Button variant="outline" label="No, another match" onPress={() => onChoose('new')} />
      }
    >
      <Text>These players have a match with no result. Choose it, and nothing counts twice.</Text>
      {matches.map((match) => (
        <Row
          chevron
          key={match.id}
          title={matchTitle(match.players)}
          subtitle={[
            match.status === 'live' ? 'Live' : `Abandoned at ${gameScores(match)}`,
            formatLabel(match.setup),
            clockTime(match.startedAt),
          ].join(' · ')}
          onPress={() => onChoose(match)}
        />
      ))}
    </Dialog>
  );
}

interface AddResultDialogProps {
  night: NightRecord;
  sport: Sport;
  /** Called with the sport that the result will be listed under. */
  onSport: (sport: Sport) => void;
  onClose: () => void;
}

/** Players first, then any unfinished match of theirs, then the score. */
export function AddResultDialog({
  night,
  sport,
  onSport,
  onClose,
}: AddResultDialogProps): ReactElement {
  const [matchId] = useState(newId);
  const [lineUp, setLineUp] = useState<NamedLineUp>();
  const [target, setTarget] = useState<MatchSummary | 'new'>();
  const { clubId, id: sessionId, matches } = night;

  const unfinishedOf = ({ setup, players }: NamedLineUp): MatchSummary[] =>
    unfinishedAmong(
      matches,
      setup.sport,
      players.map((player) => player.checkInId),
    );

  if (!lineUp) {
    const lastSetup = matches.filter(({ setup }) => setup.sport === sport).at(-1)?.setup;
    const choose = (chosen: NamedLineUp): void => {
      setLineUp(chosen);
      onSport(chosen.setup.sport);
      if (unfinishedOf(chosen).length === 0) setTarget('new');
    };
    return (
      <LineUpDialog
        night={night}
        initial={lastSetup ?? defaultSetup(sport)}
        onDone={choose}
        onClose={onClose}
      />
    );
  }
  if (!target) {
    return (
      <UnfinishedOffer matches={unfinishedOf(lineUp)} onChoose={setTarget} onClose={onClose} />
    );
  }
  if (target !== 'new')
    return <CorrectionDialog clubId={clubId} match={target} onClose={onClose} />;
  return (
    <ResultDialog
      title="Enter the result"
      {...lineUp}
      games={[]}
      onSave={async (entries) => {
        await addResult({ clubId, sessionId, matchId }, { ...lineUp, entries });
        showToast('Result added');
      }}
      onClose={onClose}
    />
  );
}
