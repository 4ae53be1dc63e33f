import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Icon, Text, type ButtonProps, type IconName } from '@/components/ui';
import { colors } from '@/constants/theme';

import { useSpoken } from './useSpoken';

const TONES = {
  info: { ground: colors.primary.wash, ink: colors.primary.dark, icon: 'info-outline' },
  warning: { ground: colors.warning.soft, ink: colors.warning.DEFAULT, icon: 'warning-amber' },
  error: { ground: colors.danger.soft, ink: colors.danger.dark, icon: 'error-outline' },
} as const;

interface BannerProps {
  /** With no text, nothing shows. */
  text: string | null | undefined;
  tone?: keyof typeof TONES;
  icon?: IconName;
  action?: ButtonProps;
}

export function Banner({ text, tone = 'info', icon, action }: BannerProps): ReactElement | null {
  useSpoken(tone === 'error' ? text : null);
  if (!text) return null;
  const { ground, ink, icon: toneIcon } = TONES[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      className="min-h-12 flex-row items-center gap-2.5 rounded-xl px-3"
      style={{ backgroundColor: ground }}
    >
      <Icon name={icon ?? toneIcon} size={20} color={ink} />
      <Text className="flex-1 py-3 text-sm" style={{ color: ink }}>
        {text}
      </Text>
      {action && <Button variant="text" className="-mr-2" {...action} />}
    </View>
  );
}
