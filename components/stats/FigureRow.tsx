import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Row } from '@/components/layout';
import { Text } from '@/components/ui';

interface FigureRowProps {
  rank?: number;
  title: string;
  subtitle?: string;
  figure: string | number;
  unit?: string;
  testID?: string;
}

export function FigureRow({ rank, figure, unit, ...row }: FigureRowProps): ReactElement {
  return (
    <Row
      {...row}
      leading={
        rank !== undefined && (
          <Text variant="score" className="min-w-6 text-base text-muted">
            {rank}
          </Text>
        )
      }
      trailing={
        <View className="flex-row items-baseline gap-1.5">
          <Text variant="score">{figure}</Text>
          {unit ? <Text variant="caption">{unit}</Text> : null}
        </View>
      }
    />
  );
}
