import { useState, type ReactElement } from 'react';

import { ConfirmDialog, Menu } from '@/components/shared';
import { IconButton } from '@/components/ui';
import { useDeviceMatchIds } from '@/hooks/device/useDeviceMatches';
import { useFullScreen } from '@/hooks/scoreboard/useFullScreen';
import { leaveAccount } from '@/hooks/account/actions';

export function ScreenMenu({ color }: { color?: string }): ReactElement {
  const [open, setOpen] = useState<'menu' | 'stop' | null>(null);
  const close = (): void => setOpen(null);
  const fullScreen = useFullScreen();
  const hasUnsent = useDeviceMatchIds('unsynced').length > 0;
  const stop = (): Promise<void> => {
    // Nobody can sign in as this screen again, so its scores would be out of reach for good.
    if (hasUnsent) {
      throw new Error(
        'It has scores that the server lacks. Reconnect it, or have staff remove it in Club settings: it then shows them.',
      );
    }
    return leaveAccount();
  };

  return (
    <>
      <IconButton
        icon="more-vert"
        label="Screen menu"
        color={color}
        onPress={() => setOpen('menu')}
      />
      <Menu
        open={open === 'menu'}
        title="This screen"
        onClose={close}
        items={[
          fullScreen.available && {
            label: fullScreen.on ? 'Exit full screen' : 'Full screen',
            icon: 'fullscreen',
            onPress: fullScreen.toggle,
          },
          {
            label: 'Stop using as a screen',
            icon: 'logout',
            danger: true,
            onPress: () => setOpen('stop'),
          },
        ]}
      />
      <ConfirmDialog
        danger
        open={open === 'stop'}
        title="Stop using this device as a screen?"
        message="Only staff can set it up again."
        confirmLabel="Stop"
        onConfirm={stop}
        onClose={close}
      />
    </>
  );
}
