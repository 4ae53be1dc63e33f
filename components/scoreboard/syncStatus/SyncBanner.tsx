import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSpoken } from '@/components/shared';
import { Pressable } from '@/components/ui';
import { useMatch } from '@/hooks/device/useMatch';

import { ScoreboardText } from '../text/ScoreboardText';
import type { ScoreboardProps } from '../Half';
import { SyncDialog } from './SyncDialog';
import { lostScore, TONES, useSyncLook } from './syncLooks';

/** Floats over room kept for it, and lets taps through unless it needs an answer. */
export function SyncBanner({ match, layout }: ScoreboardProps): ReactElement {
  const [open, setOpen] = useState(false);
  const lookOf = useSyncLook(match.id);
  const banner = useMatch(match.id, (held) => {
    const { label, tone } = lookOf(held);
    return tone && { label, tone, lost: lostScore(held), refused: held.sync === 'refused' };
  });
  useSpoken(banner?.label);
  const size = Math.round(layout.banner / 2);
  const ink = banner && TONES[banner.tone].ink;
  const strip = banner && (
    <View
      style={[styles.strip, { height: layout.banner, backgroundColor: TONES[banner.tone].ground }]}
    >
      <ScoreboardText size={size} color={ink} style={banner.lost ? styles.whole : undefined}>
        {banner.label}
      </ScoreboardText>
      {(banner.lost || banner.refused) && (
        <ScoreboardText size={size} color={ink} style={styles.aside}>
          {banner.lost ?? 'Tap to see why'}
        </ScoreboardText>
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
