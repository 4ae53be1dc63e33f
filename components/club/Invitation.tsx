import type { Club } from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { loadWhenShown } from '@/components/shared/loadWhenShown';
import { Button, Dialog, Text } from '@/components/ui';
import { copyInviteCode, shareInvitation } from '@/hooks/club/actions';
import { useTask } from '@/hooks/shared/useTask';
import { showFailure } from '@/stores/toast';

const QrCode = loadWhenShown(() => import('./QrCode'));

export function Invitation({ club }: { club: Club }): ReactElement | null {
  const { name, inviteCode, inviteLink, autoApprove } = club;
  const [showingQr, setShowingQr] = useState(false);
  const closeQr = (): void => setShowingQr(false);
  const copy = useTask(copyInviteCode, showFailure);
  const share = useTask(shareInvitation, showFailure);
  if (!inviteCode || !inviteLink) return null;
  return (
    <>
      <View className="items-center rounded-lg bg-primary-wash py-3">
        <Text
          testID="invite-code"
          variant="strong"
          selectable
          maxFontSizeMultiplier={1.2}
          className="text-[30px] leading-[44px] tracking-[3px] text-primary-dark"
        >
          {inviteCode}
        </Text>
      </View>
      <Text variant="caption">
        {autoApprove
          ? 'Anyone with this code joins at once.'
          : 'Anyone with this code can ask to join. Staff approve each request.'}
      </Text>
      <View className="flex-row gap-2">
        <Button
          variant="outline"
          className="flex-1 px-2"
          icon="content-copy"
          label="Copy code"
          onPress={() => copy.run(inviteCode)}
        />
        <Button
          variant="outline"
          className="flex-1 px-2"
          icon="share"
          label="Share link"
          onPress={() => share.run(club)}
        />
      </View>
      <Button
        variant="outline"
        icon="qr-code"
        label="Show QR code"
        onPress={() => setShowingQr(true)}
      />
      <Dialog
        open={showingQr}
        title={`Join ${name}`}
        onClose={closeQr}
        footer={<Button label="Done" onPress={closeQr} />}
      >
        <View className="min-h-60 justify-center">
          <QrCode text={inviteLink} label="QR code of the invitation" />
        </View>
        <Text testID="invite-link" variant="caption" selectable className="text-center">
          {inviteLink}
        </Text>
      </Dialog>
    </>
  );
}
