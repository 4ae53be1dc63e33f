import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useReducer, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AboveKeyboard, useCramped } from '@/components/ui';
import { colors } from '@/constants/theme';

import { Header, type HeaderProps } from './Header';
import { CountStale, StaleMark } from './StaleMark';

interface ScreenProps extends HeaderProps {
  /** False when the content scrolls by itself, as a FlashList does. */
  scroll?: boolean;
  /** Uses a tablet's width, for two columns. */
  wide?: boolean;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  testID?: string;
  children?: ReactNode;
}

export function Screen({
  scroll = true,
  wide = false,
  footer,
  testID,
  children,
  ...header
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const aboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const foot = aboveTabBar ? 0 : insets.bottom;
  const cramped = useCramped();
  const [staleParts, countStale] = useReducer((count: number, change: number) => count + change, 0);
  const column = `w-full self-center ${wide ? 'max-w-wide' : 'max-w-column'}`;
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <AboveKeyboard testID={testID} inset={foot} style={{ backgroundColor: colors.page }}>
      <View className="z-10 bg-surface" style={[sides, { paddingTop: insets.top }]}>
        <View className={column}>{!cramped && <Header {...header} />}</View>
        {staleParts > 0 && <StaleMark />}
      </View>
      <CountStale value={countStale}>
        <View role="main" className="flex-1" style={[sides, { paddingBottom: foot }]}>
          {scroll ? (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={{ flexGrow: 1 }}
            >
              <View className={`${column} grow gap-3 p-4`}>{children}</View>
            </ScrollView>
          ) : (
            <View className={`${column} flex-1 gap-3 px-4 pt-4`}>{children}</View>
          )}
          {footer && (
            <View className="w-full max-w-column gap-2 self-center px-4 pb-4 pt-2">{footer}</View>
          )}
        </View>
      </CountStale>
    </AboveKeyboard>
  );
}
