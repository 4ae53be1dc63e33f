import { api } from '@club-scoreboard/core';
import { usePathname } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui';
import { playOffline, type OfflineLineUp } from '@/hooks/offline/playOffline';
import { useOfflineNight } from '@/hooks/offline/useOfflineNight';
import { usePrefetch } from '@/hooks/shared/useApiQuery';
import { useIsCutOff } from '@/stores/connection';

interface PlayOnOfflineProps extends Partial<OfflineLineUp> {
  clubId: string;
}

/** Shows only while the server is out of reach. A full line-up starts at once. */
export function PlayOnOffline(props: PlayOnOfflineProps): ReactElement | null {
  // The names must be on the device before the connection goes.
  usePrefetch(api.listPlayers, { params: { clubId: props.clubId } });
  return useIsCutOff() ? <PlayButton {...props} /> : null;
}

function PlayButton({ clubId, setup, players = [] }: PlayOnOfflineProps): ReactElement | null {
  const night = useOfflineNight(clubId).data;
  // A tab stays under the match; a seating screen or a result gives way to it.
  const how = /^\/(match|clubs)\//.test(usePathname()) ? 'replace' : 'navigate';
  if (!night) return null;
  return (
    <Button
      icon="cloud-off"
      label="Play on offline"
      onPress={() => playOffline(clubId, night.people, setup && { setup, players }, how)}
    />
  );
}
