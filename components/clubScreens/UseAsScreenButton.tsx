import { useState, type ReactElement } from 'react';

import { Banner, Spinner } from '@/components/shared';
import { Button, Dialog, Text } from '@/components/ui';
import { usePairingCode } from '@/hooks/clubScreens/usePairingCode';

function PairingCode(): ReactElement {
  const { code, error } = usePairingCode();
  return (
    <>
      <Text>On a staff phone, open Club settings, tap Add a screen, and enter this code.</Text>
      {code && (
        <Text
          testID="pairing-code"
          variant="strong"
          allowFontScaling={false}
          className="rounded-lg bg-primary-wash py-3 text-center text-[40px] leading-[56px] tracking-[4px] text-primary-dark"
        >
          {code}
        </Text>
      )}
      {!code && !error && <Spinner />}
      <Banner tone="error" text={error} />
    </>
  );
}

/** Lets a device become a club screen with nobody signing in on it. */
export function UseAsScreenButton(): ReactElement {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <Button variant="text" icon="tv" label="Use as a club screen" onPress={() => setOpen(true)} />
      <Dialog
        open={open}
        title="Use as a club screen"
        onClose={close}
        footer={<Button variant="outline" label="Cancel" onPress={close} />}
      >
        <PairingCode />
      </Dialog>
    </>
  );
}
