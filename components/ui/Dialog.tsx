import { createModal } from '@gluestack-ui/core/modal/creator';
import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { shadows } from '@/constants/theme';

import { AboveKeyboard, useCramped, useKeyboardOpen } from './AboveKeyboard';
import { useCountAsOpen } from './BehindDialogs';
import { Pressable } from './Pressable';
import { Heading } from './Text';

const Modal = createModal({
  Root: View,
  Backdrop: Pressable,
  Content: View,
  Header: View,
  Body: ScrollView,
  Footer: View,
  CloseButton: Pressable,
});

const MARGIN = 16;

interface DialogProps {
  open: boolean;
  title: string;
  /** Called on Escape, Android's Back and a tap outside. */
  onClose: () => void;
  /** Buttons, which stay in view while the content scrolls. */
  footer?: ReactNode;
  role?: 'dialog' | 'alertdialog';
  children?: ReactNode;
}

export function Dialog({ open, ...props }: DialogProps): ReactElement | null {
  return open ? <OpenDialog {...props} /> : null;
}

function OpenDialog({
  title,
  onClose,
  footer,
  role = 'dialog',
  children,
}: Omit<DialogProps, 'open'>): ReactElement {
  const insets = useSafeAreaInsets();
  useCountAsOpen();
  // It is drawn above all screens, so it would outlast its own after a link or the browser's Back.
  const navigation = useContext(NavigationContext);
  useEffect(() => navigation?.addListener('blur', onClose), [navigation, onClose]);

  const closeFromBackdrop = (): void => {
    // A number pad has no key that puts it away.
    if (useKeyboardOpen.getState()) Keyboard.dismiss();
    else onClose();
  };

  const cramped = useCramped();
  const buttons = footer && (
    <View className="flex-row flex-wrap justify-end gap-2 px-5 pt-4">{footer}</View>
  );

  return (
    <Modal isOpen onClose={onClose} style={StyleSheet.absoluteFill}>
      <Modal.Backdrop
        aria-hidden
        tabIndex={-1}
        onPress={closeFromBackdrop}
        className="absolute inset-0 bg-black/50"
      />
      <AboveKeyboard inset={insets.bottom} style={styles.fill}>
        <View
          style={[
            styles.fill,
            styles.centre,
            { paddingTop: insets.top + MARGIN, paddingBottom: insets.bottom + MARGIN },
          ]}
        >
          <Modal.Content
            {...{ role }}
            aria-label={title}
            className="w-full max-w-md shrink rounded-2xl bg-surface py-5 web:outline-none"
            style={{ boxShadow: shadows.dialog }}
          >
            {!cramped && <Heading className="px-5 text-xl">{title}</Heading>}
            <ScrollView className="shrink grow-0" keyboardShouldPersistTaps="handled">
              <View className="gap-3 px-5 pb-1 pt-3">{children}</View>
              {cramped && buttons}
            </ScrollView>
            {!cramped && buttons}
          </Modal.Content>
        </View>
      </AboveKeyboard>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, pointerEvents: 'box-none' },
  centre: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: MARGIN },
});
