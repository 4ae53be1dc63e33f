import { WINNER_STAYS_SECONDS } from '@club-scoreboard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Text } from '@/components/ui';

interface CountdownProps {
  secondsLeft: number;
  onStop: () => void;
}

export function Countdown({ secondsLeft, onStop }: CountdownProps): ReactElement {
  return (
    <View className="flex-row items-center overflow-hidden rounded-lg bg-primary-wash pl-4">
      <View
        className="absolute inset-y-0 left-0 bg-primary-soft"
        style={{ width: `${(secondsLeft / WINNER_STAYS_SECONDS) * 100}%` }}
      />
      <Text role="timer" variant="strong" className="flex-1 text-primary-dark">
        Starts in {secondsLeft} s
      </Text>
      <Button variant="text" icon="pause" label="Wait" onPress={onStop} />
    </View>
  );
}
