import type { Landing } from '@/components/ui';

/** Fingers that land this close in time are one hand. */
const TOGETHER_MS = 60;
/** A finger that stays down for longer is holding the device. */
const RESTING_MS = 1000;
/** A finger that moves less than this, in dp, has tapped whatever it landed on. */
const TAP_SLOP = 20;

export interface Target {
  press: () => void;
  /** Calls back if the place is on the target. A phone may answer later. */
  ifInside: (place: Landing, then: () => void) => void;
}

type FingerId = string | number;

interface Finger extends Landing {
  target: Target;
  /** Shared by the fingers that landed together. */
  hand: { decided: boolean; onOneTarget: boolean };
}

export interface Fingers {
  land: (id: FingerId, landing: Landing, target: Target) => void;
  lift: (id: FingerId, place: Landing) => void;
  /** The system took the touch, or its lift was lost. */
  cancel: (id: FingerId) => void;
}

/**
 * Turns touches into presses. A hand presses once, at its first lift, and not at all if it lies on
 * two targets. Taps that only overlap are separate hands, so each counts.
 */
export function createFingers(): Fingers {
  const down = new Map<FingerId, Finger>();

  return {
    land(id, landing, target) {
      const beside = [...down.values()].find(({ at }) => Math.abs(landing.at - at) <= TOGETHER_MS);
      const hand = beside?.hand ?? { decided: false, onOneTarget: true };
      if (beside && beside.target !== target) hand.onOneTarget = false;
      down.set(id, { ...landing, target, hand });
    },
    lift(id, place) {
      const finger = down.get(id);
      down.delete(id);
      if (!finger || finger.hand.decided) return;
      const { hand, target, x, y, at } = finger;
      hand.decided = true;
      if (!hand.onOneTarget || place.at - at > RESTING_MS) return;
      if (Math.hypot(place.x - x, place.y - y) < TAP_SLOP) target.press();
      else target.ifInside(place, target.press);
    },
    cancel: (id) => void down.delete(id),
  };
}
