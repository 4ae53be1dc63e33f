import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ScreenMenu } from '@/components/clubScreens/ScreenMenu';
import { attendanceLine } from '@/components/night/wording';
import { clockTime } from '@/components/shared';
import { Icon, IconButton } from '@/components/ui';
import { colors } from '@/constants/theme';
import { goBack } from '@/hooks/shared/goBack';
import type { Night } from '@/hooks/night/useNight';
import { useFullScreen } from '@/hooks/scoreboard/useFullScreen';
import { useClubScreen } from '@/stores/clubScreen';

import { WallText } from './WallText';

interface WallHeaderProps {
  night: Night;
  stale: boolean;
  fontSize: number;
}

export function WallHeader({ night, stale, fontSize }: WallHeaderProps): ReactElement {
  const isScreen = useClubScreen() !== undefined;
  const fullScreen = useFullScreen();
  return (
    <View className="flex-row items-center gap-1">
      {isScreen ? (
        <ScreenMenu color={colors.hall.muted} />
      ) : (
        <IconButton
          icon="arrow-back"
          label="Back"
          color={colors.hall.muted}
          onPress={() => goBack('/club')}
        />
      )}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-4">
        <WallText role="heading" aria-level={1} size={fontSize * 1.4} className="max-w-full">
          {night.club.name}
        </WallText>
        {stale ? (
          <StaleNotice heardAt={night.heardAt} fontSize={fontSize} />
        ) : (
          <WallText size={fontSize} className="max-w-full font-normal text-hall-muted">
            {attendanceLine(night)}
          </WallText>
        )}
      </View>
      {fullScreen.available && (
        <IconButton
          icon={fullScreen.on ? 'fullscreen-exit' : 'fullscreen'}
          label={fullScreen.on ? 'Leave full screen' : 'Full screen'}
          color={colors.hall.muted}
          onPress={fullScreen.toggle}
        />
      )}
    </View>
  );
}

function StaleNotice({ heardAt, fontSize }: { heardAt?: number; fontSize: number }): ReactElement {
  const since = heardAt ? ` from ${clockTime(heardAt)}` : '';
  return (
    <View
      role="alert"
      className="max-w-full flex-row items-center gap-2 rounded-lg bg-warning-soft px-3 py-1"
    >
      <Icon name="cloud-off" size={fontSize} color={colors.warning.DEFAULT} />
      <WallText size={fontSize} numberOfLines={2} className="shrink text-warning">
        Old scores{since} · reconnecting
      </WallText>
    </View>
  );
}
