import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Button, Dialog, Icon, Text, type IconName } from '@/components/ui';
import { colors } from '@/constants/theme';

export interface MenuItem {
  label: string;
  icon: IconName;
  onPress: () => unknown;
  hint?: string;
  danger?: boolean;
}

interface MenuProps {
  open: boolean;
  title: string;
  /** Anything falsy is left out, so that an item can be written `allowed && { ... }`. */
  items: readonly (MenuItem | false | null | undefined)[];
  onClose: () => void;
}

/** A list of actions. It closes, then runs the one that was chosen. */
export function Menu({ open, title, items, onClose }: MenuProps): ReactElement {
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
          const color = item.danger ? colors.danger.DEFAULT : colors.ink;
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
              <Icon name={item.icon} color={color} />
              <View className="flex-1">
                <Text style={{ color }}>{item.label}</Text>
                {item.hint ? <Text variant="caption">{item.hint}</Text> : null}
              </View>
            </Pressable>
          );
        })}
      </View>
    </Dialog>
  );
}
