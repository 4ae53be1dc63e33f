import type { ReactNode } from 'react';

import type { BumpProps } from './Bump';

/** In a browser the animation would run on the thread that draws the point, and delay it. */
export function Bump({ children }: BumpProps): ReactNode {
  return children;
}
