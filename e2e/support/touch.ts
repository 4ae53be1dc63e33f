import { expect, type Locator, type Page } from '@playwright/test';

export interface Place {
  x: number;
  y: number;
}

export async function centreOf(target: Locator): Promise<Place> {
  await target.hover({ trial: true });
  const { x, y, width, height } = (await target.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Touches that carry their own times, so that a busy machine cannot stretch the gaps. */
export async function touchscreen(page: Page) {
  const session = await page.context().newCDPSession(page);
  const gestureEnd = () => expect(page.getByTestId('tap-guard')).toHaveCount(0);
  await gestureEnd();
  let now = Date.now();
  let down: (Place & { id: number })[] = [];
  const send = (type: 'touchStart' | 'touchMove' | 'touchEnd', touchPoints: typeof down) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp: now / 1000 });

  /** Puts a finger down, `after` ms after the last touch event. */
  async function land(place: Place, after = 0) {
    now += after;
    if (after > 500) {
      await gestureEnd();
      // A touch that is dated before its page was loaded crashes Chromium.
      now = Math.max(now, Date.now());
    }
    const finger = { ...place, id: Math.max(-1, ...down.map(({ id }) => id)) + 1 };
    down.push(finger);
    await send('touchStart', down);
    return {
      moveTo(to: Place) {
        Object.assign(finger, to);
        return send('touchMove', down);
      },
      lift(held = 40) {
        now += held;
        down = down.filter((other) => other !== finger);
        return send('touchEnd', [finger]);
      },
    };
  }

  /** By default a gesture of its own. With `after` at 150, the second half of a double tap. */
  const tap = async (place: Place, after = 2000) => (await land(place, after)).lift();
  return { land, tap };
}
