import { queueFor, SPORT_LABELS, type Sport } from '@club-scoreboard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { teamName } from '@/components/night/wording';
import type { Night } from '@/hooks/night/useNight';

import { useMeasuredSize } from './useMeasuredSize';
import { LINE_HEIGHT } from './wallLayout';
import { WallText } from './WallText';

interface WallQueueProps {
  night: Night;
  /** The sports one above the other, rather than side by side. */
  stacked: boolean;
  fontSize: number;
}

export function WallQueue({ night, stacked, fontSize }: WallQueueProps): ReactElement {
  return (
    <View
      testID="wall-queue"
      className="flex-1 rounded-2xl bg-hall-panel"
      style={{ padding: fontSize * 0.6 }}
    >
      <WallText role="heading" aria-level={2} size={fontSize * 1.1}>
        Up Next
      </WallText>
      <View className={`flex-1 gap-2 ${stacked ? 'flex-col' : 'flex-row'}`}>
        {night.club.sports.map((sport) => (
          <SportQueue key={sport} night={night} sport={sport} fontSize={fontSize} />
        ))}
      </View>
    </View>
  );
}

function SportQueue({
  night,
  sport,
  fontSize,
}: Omit<WallQueueProps, 'stacked'> & { sport: Sport }): ReactElement {
  const [area, onLayout] = useMeasuredSize();
  const entries = queueFor(night, sport);
  const gap = fontSize * 0.3;
  const room = Math.floor(((area?.height ?? 0) + gap) / (fontSize * LINE_HEIGHT + gap));
  // The head of the queue always shows. Where not all fit, the last line counts the rest.
  const shown = entries.length <= room ? entries : entries.slice(0, Math.max(1, room - 1));
  const rest = entries.length - shown.length;

  return (
    <View className="flex-1" style={{ gap }}>
      <WallText size={Math.max(14, fontSize * 0.8)} className="text-hall-accent">
        {SPORT_LABELS[sport]}
      </WallText>
      <View className="flex-1 overflow-hidden" onLayout={onLayout}>
        <View className="absolute inset-x-0 top-0" style={{ gap }}>
          {shown.map((entry, index) => (
            <View key={entry.id} className="flex-row" style={{ gap: fontSize / 2 }}>
              <WallText variant="score" size={fontSize} className="shrink-0 text-hall-muted">
                {String(index + 1).padStart(String(shown.length).length, '\u00A0')}
              </WallText>
              <WallText size={fontSize} className="min-w-0 flex-1 text-left">
                {teamName(night.people, entry.checkInIds)}
              </WallText>
            </View>
          ))}
          {(rest > 0 || entries.length === 0) && (
            <WallText size={Math.max(14, fontSize * 0.8)} className="font-normal text-hall-muted">
              {rest > 0 ? `and ${rest} more` : 'Nobody waiting'}
            </WallText>
          )}
        </View>
      </View>
    </View>
  );
}
