import { useContext, useEffect, useId, useMemo, useRef, type ReactElement } from 'react';
import { Pressable, type GestureResponderEvent, type View, type ViewProps } from 'react-native';

import { acceptPress } from '@/components/ui';

import type { Target } from './fingers';
import { SurfaceContext } from './FingerSurface';

export interface PointButtonProps extends ViewProps {
  onPress: () => void;
  disabled?: boolean;
}

/** A button that counts every tap, also while another finger is down. It needs a `FingerSurface`. */
export function PointButton({ onPress, className = '', ...props }: PointButtonProps): ReactElement {
  const id = useId();
  const surface = useContext(SurfaceContext);
  const view = useRef<View>(null);
  const action = useRef<(() => void) | null>(null);
  useEffect(() => {
    action.current = props.disabled ? null : onPress;
    return () => void (action.current = null);
  }, [onPress, props.disabled]);

  const target = useMemo<Target>(
    () => ({
      press: () => acceptPress(id) && action.current?.(),
      ifInside: ({ x, y }, then) =>
        view.current?.measure((_x, _y, width, height, left, top) => {
          if (x >= left && x < left + width && y >= top && y < top + height) then();
        }),
    }),
    [id],
  );
  useEffect(() => surface?.add(target), [surface, target]);

  // TalkBack and a keyboard press with no touch.
  const pressUntouched = (event?: GestureResponderEvent): void => {
    if (!event?.nativeEvent.changedTouches?.length) onPress();
  };
  return (
    <Pressable
      ref={view}
      role="button"
      onTouchStart={() => surface?.claim(target)}
      onPress={pressUntouched}
      className={`active:opacity-90 ${className}`}
      {...props}
    />
  );
}
