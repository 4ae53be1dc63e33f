import { boardScore, progressLabel } from '@club-scoreboard/core';
import { useCallback, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { ConfirmDialog, useSpoken } from '@/components/shared';
import { Button, Dialog, Text } from '@/components/ui';
import { colors } from '@/constants/theme';
import type { MatchFacts } from '@/hooks/board/useMatchFacts';
import { useMatch, useMatchLater } from '@/hooks/useMatch';
import { useConnection } from '@/stores/connection';
import { goOnFromServer, type DeviceMatch } from '@/stores/matches';

import { BarIcon } from './BarKey';
import { BoardText } from './BoardText';
import type { MatchDialogProps } from './EndGameDialog';
import type { BoardProps } from './Half';
import { syncLook } from './syncLooks';
import { useGuardOnClose } from './TapGuard';

const TONES = {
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

export function SyncDialog({ match, onClose }: MatchDialogProps): ReactElement | null {
  const online = useConnection((connection) => connection.online);
  const held = useMatch(match.id, (whole) => whole);
  useGuardOnClose();
  if (!held) return null;
  const { label, explanation } = syncLook(held, online);
  if (held.sync === 'refused') {
    return (
      <ConfirmDialog
        open
        danger
        title={label}
        message={explanation}
        cancelLabel="Keep mine"
        confirmLabel="Go on from the server's score"
        onConfirm={() => goOnFromServer(match.id)}
        onClose={onClose}
      >
        <Text variant="strong">{held.refusal}</Text>
      </ConfirmDialog>
    );
  }
  const lost = lostScore(held);
  return (
    <Dialog
      open
      title={label}
      onClose={onClose}
      footer={<Button variant="outline" label="Close" onPress={onClose} />}
    >
      <Text>{explanation}</Text>
      {lost && <Text>{lost}. Staff can enter that as a correction, on the record.</Text>}
    </Dialog>
  );
}

function SyncIcon({
  matchId,
  onPress,
}: {
  matchId: string;
  onPress: () => void;
}): ReactElement | null {
  const online = useConnection((connection) => connection.online);
  const lookOf = useCallback((match: DeviceMatch) => syncLook(match, online), [online]);
  const look = useMatchLater(matchId, lookOf);
  if (!look) return null;
  const color = look.tone ? TONES[look.tone].ground : colors.surface;
  return <BarIcon icon={look.icon} label={look.label} color={color} onPress={onPress} />;
}

/** Always says whether the score has synced, and explains on a tap. */
export function SyncKey({ match }: { match: MatchFacts }): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <SyncIcon matchId={match.id} onPress={() => setOpen(true)} />
      {open && <SyncDialog match={match} onClose={() => setOpen(false)} />}
    </>
  );
}

/** Floats over room kept for it, and lets taps through unless it needs an answer. */
export function SyncBanner({ match, layout }: BoardProps): ReactElement {
  const [open, setOpen] = useState(false);
  const online = useConnection((connection) => connection.online);
  const banner = useMatch(match.id, (held) => {
    const { label, tone } = syncLook(held, online);
    return tone && { label, tone, lost: lostScore(held), refused: held.sync === 'refused' };
  });
  useSpoken(banner?.label);
  const size = Math.round(layout.banner / 2);
  const ink = banner && TONES[banner.tone].ink;
  const strip = banner && (
    <View
      style={[styles.strip, { height: layout.banner, backgroundColor: TONES[banner.tone].ground }]}
    >
      <BoardText size={size} color={ink} style={banner.lost ? styles.whole : undefined}>
        {banner.label}
      </BoardText>
      {(banner.lost || banner.refused) && (
        <BoardText size={size} color={ink} style={styles.aside}>
          {banner.lost ?? 'Tap to see why'}
        </BoardText>
      )}
    </View>
  );
  return (
    <View
      testID="board-banner"
      role="status"
      style={[styles.float, banner?.refused ? styles.answers : styles.passes]}
    >
      {banner?.refused ? (
        <Pressable role="button" onPress={() => setOpen(true)} style={styles.target}>
          {strip}
        </Pressable>
      ) : (
        strip
      )}
      {open && <SyncDialog match={match} onClose={() => setOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  float: { position: 'absolute', top: 0, left: 0, right: 0 },
  passes: { pointerEvents: 'none' },
  answers: { pointerEvents: 'auto' },
  target: { minHeight: 48 },
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 8,
  },
  whole: { flexShrink: 0 },
  aside: { fontWeight: 'normal' },
});
