import {
  useEffect,
  useId,
  useMemo,
  useRef,
  type KeyboardEvent,
  type MouseEvent,
  type PointerEvent,
  type ReactElement,
} from 'react';
import { View } from 'react-native';

import { acceptPress, type Landing } from '@/components/ui';

import { createFingers, type Target } from './fingers';
import type { PointButtonProps } from './PointButton';

const CLICK_FOLLOWS_MS = 300;

const fingers = createFingers();

/** Any lift on the page counts: its click lands on whatever has come under the finger since. */
let unclickedLiftAt = -Infinity;
window.addEventListener('pointerup', ({ timeStamp }) => (unclickedLiftAt = timeStamp), true);
window.addEventListener('keydown', () => (unclickedLiftAt = -Infinity), true);

/** The click that a browser makes of a tap would land on whatever the point brought up. */
function preventClick(touchEnd: Event): void {
  if (touchEnd.cancelable) touchEnd.preventDefault();
}

function placeOf({ clientX, clientY, timeStamp }: PointerEvent): Landing {
  return { x: clientX, y: clientY, at: timeStamp };
}

/**
 * Follows each finger, because a browser makes no click for taps that overlap. A click with no
 * lift before it comes from a keyboard or a screen reader.
 */
export function PointButton({
  onPress,
  disabled,
  className = '',
  ...props
}: PointButtonProps): ReactElement {
  const id = useId();
  const view = useRef<View & HTMLElement>(null);
  const action = useRef(onPress);
  useEffect(() => void (action.current = onPress), [onPress]);
  const target = useMemo<Target>(
    () => ({
      press: () => view.current && acceptPress(id) && action.current(),
      ifInside: ({ x, y }, then) =>
        view.current?.contains(document.elementFromPoint(x, y)) && then(),
    }),
    [id],
  );

  const handlers: object = {
    onPointerDown(event: PointerEvent): void {
      fingers.cancel(event.pointerId);
      if (event.button === 0) fingers.land(event.pointerId, placeOf(event), target);
    },
    onPointerUp(event: PointerEvent): void {
      // On the element itself: match point removes it, and React would then miss the event.
      event.target.addEventListener('touchend', preventClick);
      fingers.lift(event.pointerId, placeOf(event));
    },
    onPointerCancel: ({ pointerId }: PointerEvent): void => fingers.cancel(pointerId),
    // A resting finger would open a menu, which cancels the other fingers.
    onContextMenu: (event: MouseEvent): void => event.preventDefault(),
    onClick({ timeStamp }: MouseEvent): void {
      const followsLift = timeStamp - unclickedLiftAt < CLICK_FOLLOWS_MS;
      unclickedLiftAt = -Infinity;
      if (!followsLift) onPress();
    },
    onKeyDown(event: KeyboardEvent): void {
      if (event.repeat && event.key === 'Enter') event.preventDefault();
    },
  };
  return (
    <View
      ref={view}
      role="button"
      aria-disabled={disabled}
      className={`group cursor-pointer touch-none -outline-offset-4 ${className}`}
      {...(!disabled && handlers)}
      {...props}
    />
  );
}
