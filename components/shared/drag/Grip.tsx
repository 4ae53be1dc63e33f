import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui';
import { colors } from '@/constants/theme';

export function Grip({ ready }: { ready: boolean }): ReactElement {
  return (
    <View
      testID={ready ? 'drag-handle' : undefined}
      className="h-12 w-12 items-center justify-center web:touch-none"
    >
      <Icon name="drag-handle" color={ready ? colors.muted : colors.line} />
    </View>
  );
}
