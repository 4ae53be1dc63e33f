import type { ReactElement } from 'react';

import { LINE_HEIGHT } from '@/components/scoreboard/text/fitText';
import { Text, type TextProps } from '@/components/ui';

/** Its size comes from the room that it has, so the system's text size does not scale it again. */
export function wallType(size: number): TextProps {
  return {
    variant: 'strong',
    allowFontScaling: false,
    className: 'text-white',
    style: { fontSize: size, lineHeight: Math.floor(size * LINE_HEIGHT) },
  };
}

type WallTextProps = TextProps & { size: number };

export function WallText({ size, className = '', ...props }: WallTextProps): ReactElement {
  return (
    <Text {...wallType(size)} numberOfLines={1} className={`text-white ${className}`} {...props} />
  );
}

export function WallDigits({ className = '', ...props }: WallTextProps): ReactElement {
  return <WallText variant="body" className={`shrink-0 font-digits ${className}`} {...props} />;
}
