import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Pressable, type IconName } from '@/components/ui';
import { colors, sizes } from '@/constants/theme';

import { ScoreboardText } from '../text/ScoreboardText';
import { PointButton } from '../touch/PointButton';

const TONES = {
  dark: { ground: 'bg-hall-key active:bg-muted', ink: colors.surface },
  light: { ground: 'border border-outline bg-surface active:bg-chip', ink: colors.ink },
  primary: { ground: 'bg-primary active:bg-primary-dark', ink: colors.surface },
} as const;

export interface KeyLook {
  tone?: keyof typeof TONES;
  /** Shares its row's width, where it would otherwise have a fixed one. */
  grow?: boolean;
  height?: number;
}

interface BarKeyProps extends KeyLook {
  label: string;
  /** A second, smaller line of the label. */
  detail?: string | null;
  icon?: IconName;
  disabled?: boolean;
  /** Counts every quick tap, also while another finger rests on the screen. */
  repeatable?: boolean;
  onPress: () => void;
}

/** A button whose size depends on neither its label nor the text size, so it never moves. */
export function BarKey({
  label,
  detail,
  icon,
  tone = 'dark',
  grow = false,
  height = sizes.touch,
  disabled = false,
  repeatable = false,
  onPress,
}: BarKeyProps): ReactElement {
  const { ground, ink } = TONES[tone];
  const scale = height / sizes.touch;
  const Key = repeatable ? PointButton : Pressable;
  return (
    <Key
      role="button"
      aria-label={detail ? `${label} ${detail}` : label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-[4px] rounded-[10px] px-[4px] ${ground}`}
      style={[grow ? { flex: 1 } : { width: 108 * scale }, { height, opacity: disabled ? 0.4 : 1 }]}
    >
      {icon && !detail && <Icon name={icon} size={20 * scale} color={ink} />}
      <View className="shrink items-center">
        <ScoreboardText size={16 * scale} color={ink} growth={1.2}>
          {label}
        </ScoreboardText>
        {detail ? (
          <ScoreboardText size={12 * scale} color={ink} growth={1.2}>
            {detail}
          </ScoreboardText>
        ) : null}
      </View>
    </Key>
  );
}

interface BarIconProps {
  icon: IconName;
  label: string;
  color?: string;
  onPress: () => void;
}

export function BarIcon({
  icon,
  label,
  color = colors.surface,
  onPress,
}: BarIconProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="h-[48px] w-[48px] items-center justify-center rounded-full active:bg-hall-key"
    >
      <Icon name={icon} color={color} />
    </Pressable>
  );
}
