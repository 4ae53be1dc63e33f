import { createContext, useState, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createFingers, type Fingers } from './fingers';

export const FingersContext = createContext<Fingers | null>(null);

/** Follows each finger on a board for the point buttons inside it. */
export function FingerSurface(props: ViewProps): ReactElement {
  const [fingers] = useState(createFingers);
  return (
    <FingersContext value={fingers}>
      <View
        onTouchStart={fingers.land}
        onTouchEnd={fingers.lift}
        onTouchCancel={fingers.cancel}
        {...props}
      />
    </FingersContext>
  );
}
