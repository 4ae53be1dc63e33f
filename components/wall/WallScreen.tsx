import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/components/layout';
import { QueryState } from '@/components/shared';
import { useNight } from '@/hooks/night/useNight';
import { useStayAwake } from '@/hooks/scoreboard/useStayAwake';

import { StationGrid } from './StationGrid';
import { WallHeader } from './WallHeader';
import { WallQueue } from './WallQueue';

const MARGIN = 12;

/** Every station and Up Next, to be read from across the hall. It changes nothing. */
export function WallScreen({ clubId }: { clubId: string }): ReactElement {
  const query = useNight(clubId);
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  useStayAwake();

  const night = query.data;
  if (!night) {
    return (
      <Screen title="Wall view" back="/club">
        <QueryState query={query}>{() => null}</QueryState>
      </Screen>
    );
  }

  const landscape = width > height;
  const fontSize = Math.max(16, Math.round(Math.max(width, height) / 56));
  // A full hall needs the room more than the queue does.
  const queueShare = night.stations.length > 24 ? 0.16 : 0.24;
  return (
    <View
      testID="wall"
      role="main"
      className="flex-1 gap-2 bg-hall"
      style={{
        paddingTop: insets.top + 4,
        paddingBottom: insets.bottom + MARGIN,
        paddingLeft: insets.left + MARGIN,
        paddingRight: insets.right + MARGIN,
      }}
    >
      <StatusBar hidden />
      <WallHeader night={night} stale={query.error !== null} fontSize={fontSize} />
      <View className={`flex-1 gap-3 ${landscape ? 'flex-row' : 'flex-col'}`}>
        <StationGrid night={night} />
        <View style={landscape ? { width: width * queueShare } : { height: height * queueShare }}>
          <WallQueue
            night={night}
            stacked={landscape}
            fontSize={Math.max(15, fontSize * (0.4 + queueShare * 2.5))}
          />
        </View>
      </View>
    </View>
  );
}
