import { queuedIds, queueFor, type Sport } from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { teamName } from '@/components/night/wording';
import { ScoreboardText } from '@/components/scoreboard/text/ScoreboardText';
import { DialogFailure, toggled } from '@/components/shared';
import { Button, Dialog, Icon, Pressable, Text } from '@/components/ui';
import { colors, sizes } from '@/constants/theme';
import { queueTeam } from '@/hooks/clubScreens/stationActions';
import { useWalkUps } from '@/hooks/clubScreens/useWalkUps';
import { useAttemptId } from '@/hooks/night/useAttemptId';
import { useNight, type Night } from '@/hooks/night/useNight';
import { useOfflineNight } from '@/hooks/offline/useOfflineNight';
import { useTask } from '@/hooks/shared/useTask';
import { useClubScreen, type ScreenPlace } from '@/stores/clubScreen';
import { useIsCutOff } from '@/stores/connection';

import { NameTiles } from './NameTiles';

const SHARE_OF_BAR = 0.24;

/** On a station's screen, the scoreboard's key that says who is next and lets anyone join them. */
export function UpNextKey(): ReactElement | null {
  const place = useClubScreen();
  const cutOff = useIsCutOff();
  if (!place) return null;
  return cutOff ? <OfflineKey {...place} /> : <LiveKey {...place} />;
}

function LiveKey({ clubId, stationId }: ScreenPlace): ReactElement {
  return <Key night={useNight(clubId).data} stationId={stationId} />;
}

/** Apart from the live one, as it draws again at every point. */
function OfflineKey({ clubId, stationId }: ScreenPlace): ReactElement {
  return <Key night={useOfflineNight(clubId).data} stationId={stationId} />;
}

function Key({
  night,
  stationId,
}: {
  night?: Night;
  stationId: string | null;
}): ReactElement | null {
  const [joining, setJoining] = useState(false);
  const { width } = useWindowDimensions();
  const sport = night?.stations.find(({ id }) => id === stationId)?.sport;
  if (!night || !sport) return null;

  const teams = queueFor(night, sport).map(({ checkInIds }) => teamName(night.people, checkInIds));
  const next = teams.length > 0 ? `Next: ${teams.join(', ')}` : 'Nobody waiting';
  const roomy = width >= sizes.tablet;
  return (
    <>
      <Pressable
        role="button"
        testID="up-next-key"
        aria-label={`${next}. Join Up Next`}
        onPress={() => setJoining(true)}
        className="ml-[6px] h-[48px] flex-row items-center gap-[8px] rounded-[10px] bg-hall-key px-[12px] active:bg-muted"
        style={{ width: roomy ? width * SHARE_OF_BAR : sizes.touch }}
      >
        <Icon name="playlist-add" color={colors.hall.accent} />
        {roomy && (
          <View className="flex-1 items-start">
            <ScoreboardText size={18} growth={1} style={{ maxWidth: '100%' }}>
              {next}
            </ScoreboardText>
            <ScoreboardText size={13} growth={1} color={colors.hall.accent}>
              Join Up Next
            </ScoreboardText>
          </View>
        )}
      </Pressable>
      {joining && (
        <JoinDialog night={night} sport={sport} next={next} onClose={() => setJoining(false)} />
      )}
    </>
  );
}

interface JoinDialogProps {
  night: Night;
  sport: Sport;
  next: string;
  onClose: () => void;
}

function JoinDialog({ night, sport, next, onClose }: JoinDialogProps): ReactElement {
  const [picked, setPicked] = useState<string[]>([]);
  const idFor = useAttemptId();
  const waiting = queuedIds(night, sport);
  const people = useWalkUps(night).filter(
    ({ checkInId, matchId }) => !matchId && !waiting.includes(checkInId ?? ''),
  );
  const { run, busy, error } = useTask(async () => {
    await queueTeam(night.club.id, { id: idFor(picked), sport }, picked);
    onClose();
  });
  return (
    <Dialog
      open
      title="Join Up Next"
      onClose={onClose}
      footer={
        <>
          <DialogFailure text={error} />
          <Button variant="outline" label="Cancel" onPress={onClose} />
          <Button
            needsConnection
            label={picked.length === 2 ? 'Join as a pair' : 'Join'}
            disabled={picked.length === 0}
            busy={busy}
            onPress={run}
          />
        </>
      }
    >
      <Text numberOfLines={3}>{next}</Text>
      <NameTiles
        people={people}
        picked={picked}
        columns={2}
        onToggle={(id) => setPicked(toggled(picked, id).slice(-2))}
      />
    </Dialog>
  );
}
