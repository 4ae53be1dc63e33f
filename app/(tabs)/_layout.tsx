import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { acceptPress, Icon, type IconName } from '@/components/ui';
import { colors } from '@/constants/theme';

const TABS: { name: string; title: string; icon: IconName }[] = [
  { name: 'index', title: 'Home', icon: 'home' },
  { name: 'club', title: 'Club', icon: 'groups' },
  { name: 'history', title: 'History', icon: 'history' },
  { name: 'stats', title: 'Stats', icon: 'leaderboard' },
  { name: 'profile', title: 'Profile', icon: 'person' },
];

const BAR_HEIGHT = 60;

export default function TabsLayout(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      screenListeners={{ tabPress: (event) => acceptPress() || event.preventDefault() }}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary.DEFAULT,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelStyle: { fontSize: 12, lineHeight: 16 },
        tabBarStyle: { height: BAR_HEIGHT + bottom, borderTopColor: colors.line },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ color }) => <Icon name={icon} color={color} size={26} />,
          }}
        />
      ))}
    </Tabs>
  );
}
