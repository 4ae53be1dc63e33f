import type { ReactElement } from 'react';
import { Text } from 'react-native';

import type { LiveTextProps } from './LiveText';
import { SCREEN_READER_ONLY } from './screenReaderOnly';

export function LiveText({ text, saidAloud }: LiveTextProps): ReactElement {
  return (
    <Text
      testID="score-call"
      role="status"
      aria-live={saidAloud ? 'off' : 'polite'}
      style={SCREEN_READER_ONLY}
    >
      {text}
    </Text>
  );
}
