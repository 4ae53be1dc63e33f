/** Where and when a finger or the mouse came down. */
export interface Landing {
  x: number;
  y: number;
  /** The event's own time, which a busy app does not delay. */
  at: number;
  mouse?: boolean;
}

/** Taps belong to one gesture while they are this close in time and, in dp, in place. */
export const GAP_MS = 500;
export const reachOf = ({ mouse }: Landing): number => (mouse ? 8 : 36);
/** Someone who still taps after this long means it. */
const LONGEST_MS = 1200;

type OnAct = (repeatable: boolean) => void;

/** The last tap that did something. */
let acted: { landing: Landing; lastTouchAt: number; repeatKey?: string } | null = null;
/** The last landing, until a press uses it. */
let pending: { landing: Landing; repeats: boolean; onAct?: OnAct } | null = null;

function repeats({ x, y, at }: Landing): boolean {
  if (!acted) return false;
  const { landing, lastTouchAt } = acted;
  const near = Math.hypot(x - landing.x, y - landing.y) < reachOf(landing);
  return near && Math.abs(at - lastTouchAt) < GAP_MS && at - landing.at < LONGEST_MS;
}

/** `onAct` is called if a press that acts comes of it. */
export function noteLanding(landing: Landing, onAct?: OnAct): void {
  pending = { landing, repeats: repeats(landing), onAct };
  if (acted && pending.repeats) acted.lastTouchAt = landing.at;
}

/** For typing: a tap after it is never the second half of a double tap. */
export function endGesture(): void {
  acted = null;
  pending = null;
}

/**
 * Whether a press should act. One gesture is one action, so the rest of a double tap is ignored,
 * whatever it lands on. A control that counts every tap gives the same `repeatKey` each time.
 * A press with no touch, from a keyboard or a screen reader, always acts.
 */
export function acceptPress(repeatKey?: string): boolean {
  const tap = pending;
  pending = null;
  if (!tap) return true;
  if (tap.repeats && (!repeatKey || repeatKey !== acted?.repeatKey)) return false;
  acted = { landing: tap.landing, lastTouchAt: tap.landing.at, repeatKey };
  tap.onAct?.(repeatKey !== undefined);
  return true;
}
