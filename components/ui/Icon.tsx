// The package's index would put every icon font in the bundle.
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colors } from '@/constants/theme';

export type IconName = keyof typeof MaterialIcons.glyphMap;

export const iconFont = MaterialIcons.font;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
  /** What a screen reader says. Without it the icon is decoration. */
  label?: string;
}

export function Icon({ name, size = 24, color = colors.ink, label }: IconProps): ReactElement {
  const meaning = label
    ? ({ accessible: true, role: 'img', 'aria-label': label } as const)
    : { 'aria-hidden': true };
  // The box keeps its size while the font loads, so nothing beside it moves.
  return (
    <View style={{ width: size, height: size }} {...meaning}>
      <MaterialIcons name={name} size={size} color={color} />
    </View>
  );
}
