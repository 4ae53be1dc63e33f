import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { UNSEEN } from './unseen';

export function LiveText({ text }: { text: string }): ReactElement {
  return (
    <Text testID="score-call" role="status" aria-live="polite" style={UNSEEN}>
      {text}
    </Text>
  );
}
