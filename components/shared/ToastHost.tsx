import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Text } from '@/components/ui';
import { colors, shadows } from '@/constants/theme';
import { hideToast, useToastStore } from '@/stores/toast';

import { useSpoken } from './useSpoken';

const TONES = {
  done: { icon: 'check-circle', ground: colors.hall.panel, shownMs: 3000 },
  error: { icon: 'error', ground: colors.danger.dark, shownMs: 6000 },
  announcement: { icon: 'campaign', ground: colors.hall.panel, shownMs: 7000 },
} as const;

/** Floats over the header and lets taps through, so it never moves or blocks a control. */
export function ToastHost(): ReactElement {
  const toast = useToastStore((state) => state.toast);
  const { top } = useSafeAreaInsets();
  useSpoken(toast?.text);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, TONES[toast.tone].shownMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View
      role="status"
      className="absolute inset-x-0 z-[10000] items-center px-4"
      style={{ top: top + 8, pointerEvents: 'none' }}
    >
      {toast && (
        <View
          testID="toast"
          className="max-w-full flex-row items-center gap-3 rounded-xl px-4 py-3 md:max-w-xl"
          style={{ backgroundColor: TONES[toast.tone].ground, boxShadow: shadows.dialog }}
        >
          <Icon name={TONES[toast.tone].icon} size={20} color={colors.surface} />
          <Text numberOfLines={3} className="shrink text-white">
            {toast.text}
          </Text>
        </View>
      )}
    </View>
  );
}
