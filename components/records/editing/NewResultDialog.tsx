import {
  formatLabel,
  matchTitle,
  scoreLine,
  unfinishedBetween,
  type Entry,
  type MatchSummary,
  type NightRecord,
} from '@club-scoreboard/core';
import { useState, type ReactElement, type ReactNode } from 'react';

import { Row } from '@/components/layout';
import { Banner, clockTime } from '@/components/shared';
import { addResult, newId } from '@/hooks/records/actions';
import { showToast } from '@/stores/toast';

import { ClubCorrectionDialog } from './CorrectionDialog';
import { chosenSeats, ResultDialog, type Draft, type DraftProps } from './ResultDialog';

interface OfferProps {
  matches: MatchSummary[];
  onChoose: (match: MatchSummary) => void;
}

function UnfinishedOffer({ matches, onChoose }: OfferProps): ReactElement | null {
  if (matches.length === 0) return null;
  return (
    <>
      <Banner
        tone="warning"
        text="These players have a match with no result. If this is it, choose it, and nothing counts twice."
      />
      {matches.map((match) => (
        <Row
          chevron
          key={match.id}
          title={matchTitle(match.players)}
          subtitle={[
            match.status === 'live'
              ? 'Live'
              : `Abandoned at ${scoreLine(match.setup, match.games)}`,
            formatLabel(match.setup),
            clockTime(match.startedAt),
          ].join(' · ')}
          onPress={() => onChoose(match)}
        />
      ))}
    </>
  );
}

interface NewResultDialogProps extends Pick<Draft, 'setup' | 'players'> {
  night: NightRecord;
  /** Fields that choose the setup and the players, unless those are settled. */
  lineUp?: (props: DraftProps) => ReactNode;
  closeLabel?: string;
  /** Takes the place of closing. */
  onAdded?: (draft: Draft, entries: Entry[]) => void;
  onClose: () => void;
}

/** Adds one result to a night, or gives it to an unfinished match of the same sides. */
export function NewResultDialog(props: NewResultDialogProps): ReactElement {
  const { night, lineUp, closeLabel, onClose, onAdded = onClose } = props;
  const [matchId] = useState(newId);
  const [unfinished, setUnfinished] = useState<MatchSummary>();
  const { clubId, id: sessionId, matches } = night;

  if (unfinished)
    return (
      <ClubCorrectionDialog match={unfinished} club={{ id: clubId, sessionId }} onClose={onClose} />
    );
  return (
    <ResultDialog
      title="Add a result"
      initial={{ setup: props.setup, players: props.players, games: [] }}
      above={({ draft, change }) => (
        <>
          {lineUp?.({ draft, change })}
          <UnfinishedOffer
            matches={unfinishedBetween(matches, draft.setup.sport, draft.players)}
            onChoose={setUnfinished}
          />
        </>
      )}
      closeLabel={closeLabel}
      onSave={({ setup, players }, entries) =>
        addResult({ clubId, sessionId, matchId }, { setup, players: chosenSeats(players), entries })
      }
      onSaved={(draft, entries) => {
        showToast('Result added');
        onAdded(draft, entries);
      }}
      onClose={onClose}
    />
  );
}
