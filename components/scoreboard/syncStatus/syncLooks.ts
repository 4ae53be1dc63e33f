import { boardScore, hasStarted, progressLabel } from '@club-scoreboard/core';
import { useCallback } from 'react';

import type { IconName } from '@/components/ui';
import { colors } from '@/constants/theme';
import { isReleased } from '@/hooks/device/useDeviceMatches';
import { useMatch } from '@/hooks/device/useMatch';
import { useConnection } from '@/stores/connection';
import type { DeviceMatch } from '@/stores/matches';
import { useTonight } from '@/stores/tonight';

interface SyncLook {
  icon: IconName;
  label: string;
  explanation: string;
  /** Set where the state is worth a banner. */
  tone?: 'warning' | 'error';
}

const SYNC_LOOKS: Record<DeviceMatch['sync'], SyncLook> = {
  deviceOnly: {
    icon: 'smartphone',
    label: 'Saved on this device',
    explanation: 'This game stays on this device. Sign in to keep your games in an account.',
  },
  sending: {
    icon: 'cloud-upload',
    label: 'Sending',
    explanation: 'The latest points are on their way to the server. Keep scoring.',
  },
  synced: { icon: 'cloud-done', label: 'Synced', explanation: 'The server has every point.' },
  offline: {
    icon: 'cloud-off',
    label: 'Offline – scores saved on this device',
    explanation: 'Keep scoring. Every point is sent as soon as the server answers again.',
    tone: 'warning',
  },
  signInNeeded: {
    icon: 'cloud-off',
    label: 'Saved on this device – sign in to sync',
    explanation: 'Your sign-in has expired. Keep scoring: the points are sent once you sign in.',
    tone: 'warning',
  },
  updateNeeded: {
    icon: 'system-update',
    label: 'Update the app – scores saved on this device',
    explanation:
      'The server is newer than this app. Keep scoring: the points are sent after the update.',
    tone: 'warning',
  },
  waiting: {
    icon: 'hourglass-empty',
    label: 'Waiting for staff to accept this match',
    explanation: 'It was not seated at a station, so it counts once club staff accept it.',
    tone: 'warning',
  },
  elsewhere: {
    icon: 'visibility',
    label: 'Scored elsewhere',
    explanation: 'Another device scores this match. You are watching it live.',
    tone: 'warning',
  },
  otherTab: {
    icon: 'tab',
    label: 'Scored in another tab',
    explanation: 'Only one tab of a browser scores a match.',
    tone: 'warning',
  },
  refused: {
    icon: 'sync-problem',
    label: 'Not synced',
    explanation: 'The server refused this score. It is still on this device.',
    tone: 'error',
  },
  storageFailed: {
    icon: 'error-outline',
    label: 'Not saved on this device – keep the app open',
    explanation:
      'The storage of this device is full or blocked. Keep scoring: while you are signed in and online, the points still reach the server.',
    tone: 'error',
  },
};

const OPEN_TO_CLAIM: SyncLook = {
  icon: 'visibility',
  label: 'Nobody is scoring yet',
  explanation: 'The first checked-in member to claim this match scores it.',
  tone: 'warning',
};

const WATCHING_OFFLINE: SyncLook = {
  icon: 'cloud-off',
  label: 'Offline – this score may be old',
  explanation: 'Another device scores this match. The score catches up when the server answers.',
  tone: 'warning',
};

const RESULT_FINAL: SyncLook = {
  ...SYNC_LOOKS.refused,
  label: 'Not synced – ask staff',
  explanation: 'This result is final. Your score stays on this device: ask staff to enter it.',
};

/** `openNightId` is undefined where this device has no panel of the match's club. */
function releaseOf({ club, state }: DeviceMatch, openNightId: string | null | undefined): string {
  if (openNightId === undefined) return 'Stopped by staff';
  if (openNightId !== club?.sessionId) return 'The night is closed';
  return hasStarted(state)
    ? `Staff freed ${club.stationLabel ?? 'its station'}`
    : 'Cancelled by staff';
}

function syncLook(match: DeviceMatch, online: boolean, openNightId?: string | null): SyncLook {
  const { role, sync, refusalCode } = match;
  const look = SYNC_LOOKS[sync];
  if (sync === 'refused' && refusalCode === 'result_final') return RESULT_FINAL;
  if (role === 'watcher' && !online) return WATCHING_OFFLINE;
  if (role === 'open') return OPEN_TO_CLAIM;
  if (look.tone || !isReleased(match)) return look;
  return {
    ...look,
    label: `${releaseOf(match, openNightId)} – you can play on`,
    explanation: 'This match has no station any more. It still counts if you finish it.',
    tone: 'warning',
  };
}

/** Gives the way to word a match's sync status. That keeps its identity while a match is scored. */
export function useSyncLook(matchId: string): (match: DeviceMatch) => SyncLook {
  const online = useConnection((connection) => connection.online);
  const clubId = useMatch(matchId, ({ club }) => club?.id) ?? '';
  const openNightId = useTonight(({ feeds }) => {
    const tonight = feeds[clubId]?.tonight;
    return tonight && (tonight.session?.id ?? null);
  });
  return useCallback((match) => syncLook(match, online, openNightId), [online, openNightId]);
}

export const TONES = {
  warning: { ground: colors.warning.soft, ink: colors.warning.DEFAULT },
  error: { ground: colors.danger.soft, ink: colors.danger.dark },
} as const;

/** The score that this device had when it lost the match, for staff to enter as a correction. */
export function lostScore({ setup, lostState }: DeviceMatch): string | null {
  if (!lostState) return null;
  const { A, B } = boardScore(setup, lostState);
  const progress = lostState.games.length > 1 && progressLabel(setup, lostState);
  return `This device had ${A}–${B}${progress ? ` (${progress})` : ''}`;
}
