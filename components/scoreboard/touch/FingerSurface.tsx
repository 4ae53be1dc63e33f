import { createContext, useState, type ReactElement } from 'react';
import {
  View,
  type GestureResponderEvent,
  type NativeTouchEvent,
  type ViewProps,
} from 'react-native';

import type { Landing } from '@/components/ui';

import { createFingers, type Target } from './fingers';

interface Surface {
  /** Returns the way to remove it. */
  add: (target: Target) => () => void;
  /** For the button under a finger, which hears of it before the surface does. */
  claim: (target: Target) => void;
  handlers: Pick<ViewProps, 'onTouchStart' | 'onTouchEnd' | 'onTouchCancel'>;
}

function placeOf({ pageX, pageY, timestamp }: NativeTouchEvent): Landing {
  return { x: pageX, y: pageY, at: timestamp };
}

function createSurface(): Surface {
  const fingers = createFingers();
  const targets = new Set<Target>();
  let claimant: Target | null = null;

  function onTouchStart({ nativeEvent: { touches, changedTouches } }: GestureResponderEvent): void {
    for (const touch of changedTouches) {
      const place = placeOf(touch);
      const landOn = (target: Target): void => fingers.land(touch.identifier, place, target);
      // Ids are reused, and a lift is never reported if the view under the finger has gone.
      fingers.cancel(touch.identifier);
      // Android reports every further finger to the view under the first, so those go by position.
      if (touches.length > 1) targets.forEach((each) => each.ifInside(place, () => landOn(each)));
      else if (claimant) landOn(claimant);
    }
    claimant = null;
  }

  return {
    add(target) {
      targets.add(target);
      return () => void targets.delete(target);
    },
    claim: (target) => void (claimant = target),
    handlers: {
      onTouchStart,
      onTouchEnd: ({ nativeEvent: { changedTouches } }) =>
        changedTouches.forEach((touch) => fingers.lift(touch.identifier, placeOf(touch))),
      onTouchCancel: ({ nativeEvent: { changedTouches } }) =>
        changedTouches.forEach((touch) => fingers.cancel(touch.identifier)),
    },
  };
}

export const SurfaceContext = createContext<Surface | null>(null);

/** Follows each finger for the point buttons inside it: React Native presses one control at a time. */
export function FingerSurface(props: ViewProps): ReactElement {
  const [surface] = useState(createSurface);
  return (
    <SurfaceContext value={surface}>
      <View {...surface.handlers} {...props} />
    </SurfaceContext>
  );
}
