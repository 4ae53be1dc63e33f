import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Dialog, Icon, Pressable, Text, type IconName } from '@/components/ui';
import { colors } from '@/constants/theme';
import { useConnection } from '@/stores/connection';

export interface MenuItem {
  label: string;
  icon: IconName;
  onPress: () => unknown;
  hint?: string;
  danger?: boolean;
  /** Greys it while offline, and says why. */
  needsConnection?: boolean;
}

interface MenuProps {
  open: boolean;
  title: string;
  /** Anything falsy is left out, so that an item can be written `allowed && { ... }`. */
  items: readonly (MenuItem | false | null | undefined)[];
  onClose: () => void;
}

const OFFLINE = { icon: 'cloud-off', hint: 'Needs a connection', color: colors.muted } as const;

/** A list of actions. It closes, then runs the one that was chosen. */
export function Menu({ open, title, items, onClose }: MenuProps): ReactElement {
  const isOffline = useConnection(({ online }) => open && !online);
  return (
    <Dialog
      open={open}
      title={title}
      onClose={onClose}
      footer={<Button variant="outline" label="Close" onPress={onClose} />}
    >
      <View className="-mx-2">
        {items.map((item) => {
          if (!item) return null;
          const { icon, hint, color } =
            isOffline && item.needsConnection
              ? OFFLINE
              : { ...item, color: item.danger ? colors.danger.DEFAULT : colors.ink };
          return (
            <Pressable
              key={item.label}
              role="button"
              onPress={() => {
                onClose();
                item.onPress();
              }}
              className="min-h-12 flex-row items-center gap-3 rounded-lg p-2 active:bg-chip"
            >
              <Icon name={icon} color={color} />
              <View className="flex-1">
                <Text style={{ color }}>{item.label}</Text>
                {hint ? <Text variant="caption">{hint}</Text> : null}
              </View>
            </Pressable>
          );
        })}
      </View>
    </Dialog>
  );
}
