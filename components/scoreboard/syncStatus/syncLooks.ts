import { boardScore, progressLabel } from '@club-scoreboard/core';

import type { IconName } from '@/components/ui';
import { colors } from '@/constants/theme';
import type { DeviceMatch } from '@/stores/matches';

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
    explanation: 'The server refused the latest points. They are still on this device.',
    tone: 'error',
  },
  storageFailed: {
    icon: 'error-outline',
    label: 'Not saved on this device – keep the app open',
    explanation:
      'This device could not store the score; it may be full. Free some space and keep scoring. The app keeps trying.',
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

export function syncLook({ role, sync }: DeviceMatch, online: boolean): SyncLook {
  if (role === 'watcher' && !online) return WATCHING_OFFLINE;
  return role === 'open' ? OPEN_TO_CLAIM : SYNC_LOOKS[sync];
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
