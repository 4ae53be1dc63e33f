import { isHere, isolated, queuedIds, SPORT_LABELS, type Sport } from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';

import { DialogFailure, PeopleChips, Segmented, toggled } from '@/components/shared';
import { Button, Dialog, Text } from '@/components/ui';
import { useAttemptId } from '@/hooks/night/useAttemptId';
import type { Night } from '@/hooks/night/useNight';
import { useTask } from '@/hooks/shared/useTask';
import { joinQueue } from '@/stores/nightActions';

import { teamName } from './wording';

const TEAM_SIZES = [
  { value: 1, label: 'One by one' },
  { value: 2, label: 'In pairs' },
] as const;

function teamsOf(ids: readonly string[], size: number): string[][] {
  return ids.flatMap((_, index) => (index % size === 0 ? [ids.slice(index, index + size)] : []));
}

interface JoinQueueDialogProps {
  night: Night;
  sport: Sport;
  onClose: () => void;
}

/** Staff add any number of teams in one go. A member joins alone or with a partner. */
export function JoinQueueDialog({ night, sport, onClose }: JoinQueueDialogProps): ReactElement {
  const idFor = useAttemptId();
  const [teamSize, setTeamSize] = useState<1 | 2>(1);
  const [tapped, setTapped] = useState<string[]>([]);
  const myId = night.staff ? undefined : night.me?.checkInId;
  const waiting = queuedIds(night, sport);
  const candidates = night.people
    .filter((person) => isHere(person) && ![myId, ...waiting].includes(person.checkInId))
    .map(({ checkInId, name }) => ({ id: checkInId, name }));
  const picked = tapped.filter((id) => candidates.some((candidate) => candidate.id === id));
  const teams = myId ? [[myId, ...picked]] : teamsOf(picked, teamSize);

  const { run, busy, error } = useTask(async () => {
    for (const checkInIds of teams) {
      await joinQueue(night.club.id, { id: idFor(checkInIds), sport, checkInIds });
    }
    onClose();
  });
  const joinLabel = picked.length > 0 ? 'Join as a pair' : 'Join alone';
  const order = teams.map((team) => isolated(teamName(night.people, team))).join(', ');

  return (
    <Dialog
      open
      title={`Up Next · ${SPORT_LABELS[sport].toLowerCase()}`}
      onClose={onClose}
      footer={
        <>
          <Text variant="caption" numberOfLines={1} ellipsizeMode="head" className="w-full">
            {order || 'Tap people in the order that they should play.'}
          </Text>
          <DialogFailure text={error} />
          <Button variant="outline" label="Cancel" onPress={onClose} />
          <Button
            needsConnection
            label={myId ? joinLabel : 'Add to Up Next'}
            disabled={teams.length === 0 && !busy}
            busy={busy}
            onPress={run}
          />
        </>
      }
    >
      {myId ? (
        <Text>For doubles, pick your partner.</Text>
      ) : (
        <Segmented
          label="Teams"
          hideLabel
          options={TEAM_SIZES}
          value={teamSize}
          onChange={setTeamSize}
        />
      )}
      {candidates.length === 0 && <Text variant="caption">Everyone else here is waiting.</Text>}
      <PeopleChips
        candidates={candidates}
        picked={picked}
        onToggle={(id) => setTapped(toggled(myId && !picked.includes(id) ? [] : picked, id))}
      />
    </Dialog>
  );
}
