import type { ComponentProps, ReactElement } from 'react';

import { Text } from '@/components/ui';

import { LINE_HEIGHT } from './wallLayout';

/** Its size comes from the room that it has, so the system's text size does not scale it again. */
export function WallText({
  size,
  className = '',
  ...props
}: ComponentProps<typeof Text> & { size: number }): ReactElement {
  return (
    <Text
      variant="strong"
      numberOfLines={1}
      allowFontScaling={false}
      className={`text-white ${className}`}
      style={{ fontSize: size, lineHeight: Math.floor(size * LINE_HEIGHT) }}
      {...props}
    />
  );
}
