import '../global.css';

import { OverlayProvider } from '@gluestack-ui/core/overlay/creator';
import { Stack, useGlobalSearchParams, type ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { enableScreens } from 'react-native-screens';

import { AccountGate } from '@/components/account/AccountGate';
import { ScreenGate } from '@/components/clubScreens/ScreenGate';
import { useAppFonts } from '@/components/layout/useAppFonts';
import { useVisibleArea } from '@/components/layout/useVisibleArea';
import { TurnAlerts } from '@/components/night/TurnAlerts';
import { EmptyState, ToastHost } from '@/components/shared';
import { GestureRoot } from '@/components/shared/drag/GestureRoot';
import { BehindDialogs, Button, TapWatcher } from '@/components/ui';
import { colors } from '@/constants/theme';
import { useNotifier } from '@/hooks/club/useNotifier';
import { updateApp, useOfflineApp } from '@/hooks/device/useOfflineApp';
import { finishStartUp, startUp } from '@/stores/startUp';

void SplashScreen.preventAutoHideAsync();
// Phones do this by default. On the web it takes the other tabs out of the keyboard's reach.
enableScreens();

const NEEDS_ACCOUNT = /^(\(tabs\)|clubs|night)/;

/** Draws nothing while the device's storage is read. */
function Starting({ onStarted }: { onStarted: (started: true) => void }): null {
  const { matchId } = useGlobalSearchParams<{ matchId?: string }>();
  useEffect(() => void startUp(matchId).then(() => onStarted(true)), [matchId, onStarted]);
  return null;
}

/** Apart from the layout, so that what these hooks read does not draw the navigator again. */
function Background(): null {
  useNotifier();
  useOfflineApp();
  useVisibleArea();
  return null;
}

export default function RootLayout(): ReactElement | null {
  const hasFonts = useAppFonts();
  const [started, setStarted] = useState(false);
  const ready = started && hasFonts;

  useEffect(() => {
    if (!ready) return;
    SplashScreen.hide();
    void finishStartUp();
  }, [ready]);

  if (!ready) return <Starting onStarted={setStarted} />;
  return (
    <GestureRoot style={{ flex: 1 }}>
      <StatusBar style="dark" />
      <TapWatcher>
        <OverlayProvider>
          <BehindDialogs>
            <Stack
              screenLayout={({ route, children }) => (
                <ScreenGate route={route}>
                  {NEEDS_ACCOUNT.test(route.name) ? (
                    <AccountGate>{children}</AccountGate>
                  ) : (
                    children
                  )}
                </ScreenGate>
              )}
              screenOptions={({ route }) => ({
                headerShown: false,
                contentStyle: { backgroundColor: colors.page },
                // From iOS 26 a swipe anywhere goes back, so a tap that slides would leave the board.
                gestureEnabled: !route.name.startsWith('match/'),
              })}
            />
          </BehindDialogs>
        </OverlayProvider>
      </TapWatcher>
      <ToastHost />
      <TurnAlerts />
      <Background />
    </GestureRoot>
  );
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  // Unsent scores must leave even if the first screen cannot be drawn.
  useEffect(() => void finishStartUp(), []);
  // A part that loads on demand is missing once the server has a newer build.
  useEffect(() => void updateApp(), []);
  return (
    <View className="flex-1 justify-center bg-page">
      <EmptyState
        icon="error-outline"
        title="Something went wrong"
        message="Your scores are still on this device."
      >
        <Button label="Try again" onPress={retry} />
      </EmptyState>
    </View>
  );
}
