import { countOf } from '@club-scoreboard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/layout';
import { Button, Heading, Text } from '@/components/ui';
import { useSignedOutGames } from '@/hooks/device/useSignedOutGames';
import { useTask } from '@/hooks/shared/useTask';
import { showFailure } from '@/stores/toast';

export function SignedOutGamesOffer(): ReactElement | null {
  const { count, answer } = useSignedOutGames();
  const { run, busy } = useTask(answer, showFailure);
  if (count === 0) return null;
  return (
    <Card>
      <Heading>Add {countOf(count, 'game')} to your account?</Heading>
      <Text className="text-muted">
        Games played while signed out are on this device only. Added games are private to you.
      </Text>
      <View className="flex-row gap-2">
        <Button variant="outline" className="flex-1" label="No thanks" onPress={() => run(false)} />
        <Button className="flex-1" label="Add to account" busy={busy} onPress={() => run(true)} />
      </View>
    </Card>
  );
}
