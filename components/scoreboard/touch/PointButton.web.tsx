import {
  useRef,
  type KeyboardEvent,
  type MouseEvent,
  type PointerEvent,
  type ReactElement,
  type TouchEvent,
} from 'react';
import { View } from 'react-native';

import type { PointButtonProps } from './PointButton';

const CLICK_FOLLOWS_MS = 300;

/** Shared by all buttons: after a change of ends, a lift's click lands on the other half. */
let unclickedLiftAt = -Infinity;

/**
 * Counts each finger as it lifts, because a browser makes no click for taps that overlap. A click
 * with no lift before it comes from a keyboard or a screen reader. Nothing redraws but the score.
 */
export function PointButton({ onPress, className = '', ...props }: PointButtonProps): ReactElement {
  const down = useRef(new Set<number>());
  const handlers: object = {
    onPointerDown({ button, pointerId }: PointerEvent): void {
      if (button === 0) down.current.add(pointerId);
    },
    onPointerLeave({ pointerId }: PointerEvent): void {
      down.current.delete(pointerId);
    },
    onPointerUp({ pointerId, timeStamp }: PointerEvent): void {
      if (!down.current.delete(pointerId)) return;
      unclickedLiftAt = timeStamp;
      onPress();
    },
    // The mouse events and the focus that a browser makes up for a tap would delay the frame.
    onTouchEnd(event: TouchEvent): void {
      if (event.cancelable) event.preventDefault();
    },
    onClick({ timeStamp }: MouseEvent): void {
      const counted = timeStamp - unclickedLiftAt < CLICK_FOLLOWS_MS;
      unclickedLiftAt = -Infinity;
      if (!counted) onPress();
    },
    onKeyDown(event: KeyboardEvent): void {
      if (event.repeat && event.key === 'Enter') event.preventDefault();
    },
  };
  return (
    <View
      role="button"
      className={`group cursor-pointer touch-manipulation -outline-offset-4 ${className}`}
      {...handlers}
      {...props}
    />
  );
}
