import type { Club } from '@club-scoreboard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Text } from '@/components/ui';
import { copyInviteCode, shareInvitation } from '@/hooks/club/actions';
import { useTask } from '@/hooks/shared/useTask';
import { showFailure } from '@/stores/toast';

export function Invitation({
  club: { name, inviteCode, autoApprove },
}: {
  club: Club;
}): ReactElement | null {
  const copy = useTask(copyInviteCode, showFailure);
  const share = useTask(shareInvitation, showFailure);
  if (!inviteCode) return null;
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
          label="Share"
          onPress={() => share.run(name, inviteCode)}
        />
      </View>
    </>
  );
}
