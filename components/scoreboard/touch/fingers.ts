import type { RefObject } from 'react';
import type { GestureResponderEvent, NativeTouchEvent, View } from 'react-native';

/** A finger that moves less than this, in dp, has tapped whatever it landed on. */
const TAP_SLOP = 20;

/** A ref to a point button as it was last drawn. */
export type Target = RefObject<{ view: View | null; press: () => void }>;

type TouchHandler = (event: GestureResponderEvent) => void;

export interface Fingers {
  /** Returns the way to remove it. */
  add: (target: Target) => () => void;
  /** For the button under a lone finger, which hears of it before the board does. */
  landAlone: (event: GestureResponderEvent, target: Target) => void;
  land: TouchHandler;
  lift: TouchHandler;
  cancel: TouchHandler;
}

function ifInside(target: Target, { pageX, pageY }: NativeTouchEvent, then: () => void): void {
  target.current.view?.measure((_x, _y, width, height, left, top) => {
    if (pageX >= left && pageX < left + width && pageY >= top && pageY < top + height) then();
  });
}

/**
 * Counts each finger as it lifts. React Native presses one control at a time, and Android reports
 * every further finger to the view under the first, so those are placed by their position.
 */
export function createFingers(): Fingers {
  const targets = new Set<Target>();
  const down = new Map<string, { target: Target; from: NativeTouchEvent }>();

  function lift(touch: NativeTouchEvent): void {
    const finger = down.get(touch.identifier);
    down.delete(touch.identifier);
    if (!finger || !targets.has(finger.target)) return;
    const { target, from } = finger;
    const { press } = target.current;
    if (Math.hypot(touch.pageX - from.pageX, touch.pageY - from.pageY) < TAP_SLOP) press();
    else ifInside(target, touch, press);
  }

  return {
    add(target) {
      targets.add(target);
      return () => void targets.delete(target);
    },
    landAlone({ nativeEvent: { touches } }, target) {
      const [from, another] = touches;
      if (from && !another) down.set(from.identifier, { target, from });
    },
    land({ nativeEvent: { touches, changedTouches } }) {
      for (const from of changedTouches) {
        // Ids are reused, and a lift is never reported if the view under the finger has gone.
        if (down.get(from.identifier)?.from.timestamp !== from.timestamp)
          down.delete(from.identifier);
        if (touches.length === 1) return;
        for (const target of targets) {
          ifInside(target, from, () => down.set(from.identifier, { target, from }));
        }
      }
    },
    lift: ({ nativeEvent }) => nativeEvent.changedTouches.forEach(lift),
    cancel({ nativeEvent }) {
      for (const { identifier } of nativeEvent.changedTouches) down.delete(identifier);
    },
  };
}
