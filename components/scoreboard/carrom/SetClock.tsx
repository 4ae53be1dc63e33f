import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSpoken } from '@/components/shared';
import { colors, fonts } from '@/constants/theme';
import type { MatchFacts } from '@/hooks/scoreboard/useMatchFacts';
import { useSecondsLeft } from '@/hooks/scoreboard/useSecondsLeft';

import { ScoreboardText } from '../text/ScoreboardText';
import { TimeUpKey } from './TimeUp';

const PROMPT = 'Out of time';

/** The time left in a set. At zero it only prompts: the scorer ends the set. */
export function SetClock({ match, grow }: { match: MatchFacts; grow?: boolean }): ReactElement {
  const seconds = useSecondsLeft(match);
  const out = seconds === 0;
  const ink = out ? colors.warning.DEFAULT : colors.surface;
  useSpoken(out ? PROMPT : null);
  return (
    <View style={[styles.strip, grow && styles.grow, out && styles.out]}>
      <View style={[styles.time, grow && styles.timeInRow]}>
        <ScoreboardText
          testID="clock"
          role="timer"
          size={grow ? 30 : 26}
          color={ink}
          style={styles.digits}
        >
          {`${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`}
        </ScoreboardText>
        {out && (
          <ScoreboardText role="alert" size={grow ? 16 : 12} color={ink}>
            {PROMPT}
          </ScoreboardText>
        )}
      </View>
      {match.role === 'scorer' && <TimeUpKey match={match} tone={out ? 'primary' : 'dark'} />}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', paddingHorizontal: 6 },
  grow: { flex: 1 },
  out: { backgroundColor: colors.warning.soft },
  time: { minWidth: 104, alignItems: 'center' },
  timeInRow: { flex: 1, flexDirection: 'row', gap: 12, paddingLeft: 8 },
  digits: { fontFamily: fonts.digits, fontWeight: 'normal' },
});
