import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui';
import { colors } from '@/constants/theme';

import { ScoreboardText } from '../text/ScoreboardText';

const TONES = {
  dark: { ground: 'bg-hall-key active:bg-muted', ink: colors.surface },
  light: { ground: 'border border-outline bg-surface active:bg-chip', ink: colors.ink },
  primary: { ground: 'bg-primary active:bg-primary-dark', ink: colors.surface },
} as const;

export interface KeyLook {
  tone?: keyof typeof TONES;
  /** Shares its row's width, where it would otherwise have a fixed one. */
  grow?: boolean;
}

interface BarKeyProps extends KeyLook {
  label: string;
  /** A second, smaller line of the label. */
  detail?: string | null;
  icon?: IconName;
  disabled?: boolean;
  onPress: () => void;
}

/** A button whose size depends on neither its label nor the text size, so it never moves. */
export function BarKey({
  label,
  detail,
  icon,
  tone = 'dark',
  grow = false,
  disabled = false,
  onPress,
}: BarKeyProps): ReactElement {
  const { ground, ink } = TONES[tone];
  return (
    <Pressable
      role="button"
      aria-label={detail ? `${label} ${detail}` : label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`h-[48px] flex-row items-center justify-center gap-[4px] rounded-[10px] px-[4px] ${ground}`}
      style={[grow ? { flex: 1 } : { width: 108 }, { opacity: disabled ? 0.4 : 1 }]}
    >
      {icon && !detail && <Icon name={icon} size={20} color={ink} />}
      <View className="shrink items-center">
        <ScoreboardText size={16} color={ink} growth={1.2}>
          {label}
        </ScoreboardText>
        {detail ? (
          <ScoreboardText size={12} color={ink} growth={1.2}>
            {detail}
          </ScoreboardText>
        ) : null}
      </View>
    </Pressable>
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
