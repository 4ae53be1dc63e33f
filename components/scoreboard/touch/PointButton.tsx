import { useContext, useEffect, useRef, type ReactElement } from 'react';
import { Pressable, type GestureResponderEvent, type View, type ViewProps } from 'react-native';

import { FingersContext } from './FingerSurface';

export interface PointButtonProps extends ViewProps {
  onPress: () => void;
}

/** The board's `FingerSurface` counts its touches, so that two which overlap are both points. */
export function PointButton({ onPress, className = '', ...props }: PointButtonProps): ReactElement {
  const fingers = useContext(FingersContext);
  const view = useRef<View>(null);
  const target = useRef({ view: null as View | null, press: onPress });
  useEffect(() => {
    target.current = { view: view.current, press: onPress };
    return fingers?.add(target);
  }, [fingers, onPress]);

  // TalkBack and a keyboard press with no touch.
  const pressUntouched = (event?: GestureResponderEvent): void => {
    if (!event?.nativeEvent.changedTouches?.length) onPress();
  };
  return (
    <Pressable
      ref={view}
      role="button"
      onTouchStart={(event) => fingers?.landAlone(event, target)}
      onPress={pressUntouched}
      className={`active:opacity-90 ${className}`}
      {...props}
    />
  );
}
