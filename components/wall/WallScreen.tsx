import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenMenu } from '@/components/clubScreens/ScreenMenu';
import { Screen } from '@/components/layout';
import { QueryState } from '@/components/shared';
import { useNight } from '@/hooks/night/useNight';
import { useStayAwake } from '@/hooks/scoreboard/useStayAwake';
import { useClubScreen } from '@/stores/clubScreen';

import { StationGrid } from './StationGrid';
import { WallHeader } from './WallHeader';
import { smallestText } from './wallLayout';
import { WallLists } from './WallLists';

const MARGIN = 12;
const LISTS_SHARE = 0.275;

/** Every station and Up Next, to be read from across the hall. It changes nothing. */
export function WallScreen({ clubId }: { clubId: string }): ReactElement {
  const query = useNight(clubId);
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isScreen = useClubScreen() !== undefined;
  useStayAwake();

  const night = query.data;
  if (!night) {
    return (
      <Screen title="Wall view" back={!isScreen && '/club'} right={isScreen && <ScreenMenu />}>
        <QueryState query={query}>{() => null}</QueryState>
      </Screen>
    );
  }

  const landscape = width > height;
  const smallest = smallestText({ width, height });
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
      <WallHeader night={night} stale={query.error !== null} fontSize={smallest} />
      <View className={`flex-1 gap-3 ${landscape ? 'flex-row' : 'flex-col'}`}>
        <StationGrid night={night} smallest={smallest} />
        <View style={landscape ? { width: width * LISTS_SHARE } : { height: height * LISTS_SHARE }}>
          <WallLists night={night} smallest={smallest} />
        </View>
      </View>
    </View>
  );
}
