import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/layout';
import { Button, Text } from '@/components/ui';

function BlankHalf({ ground }: { ground: string }): ReactElement {
  return (
    <View className={`h-28 flex-1 items-center justify-center ${ground}`}>
      <Text allowFontScaling={false} className="font-digits text-[72px] leading-[108px] text-white">
        0
      </Text>
    </View>
  );
}

export function CasualGameCard(): ReactElement {
  return (
    <Card>
      <View aria-hidden className="flex-row gap-0.5 overflow-hidden rounded-lg">
        <BlankHalf ground="bg-side-a" />
        <BlankHalf ground="bg-side-b" />
      </View>
      <Button label="Casual game" icon="play-arrow" onPress={() => router.navigate('/casual')} />
      <Text variant="caption" className="text-center">
        No account and no network needed.
      </Text>
    </Card>
  );
}
