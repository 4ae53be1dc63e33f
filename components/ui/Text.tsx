import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const textStyle = tva({
  base: 'text-ink',
  variants: {
    variant: {
      body: 'text-base',
      strong: 'text-base font-bold',
      label: 'text-sm font-bold',
      caption: 'text-sm text-muted',
      // The font file is the bold cut. Asking for bold as well makes Android drop the font.
      score: 'font-score text-xl',
    },
  },
});

// The app's lines run left to right, also those that start with a name in Arabic or Hebrew.
const LEFT_TO_RIGHT = { writingDirection: 'ltr' } as const;

export interface TextProps extends NativeTextProps {
  variant?: 'body' | 'strong' | 'label' | 'caption' | 'score';
}

export function Text({ variant = 'body', className, style, ...props }: TextProps): ReactElement {
  return (
    <NativeText
      className={textStyle({ variant, class: className })}
      style={[LEFT_TO_RIGHT, style]}
      {...props}
    />
  );
}

const headingStyle = tva({
  base: 'font-bold text-ink',
  variants: { level: { 1: 'text-2xl', 2: 'text-lg', 3: 'text-base' } },
});

interface HeadingProps extends NativeTextProps {
  level?: 1 | 2 | 3;
}

export function Heading({ level = 2, className, style, ...props }: HeadingProps): ReactElement {
  return (
    <NativeText
      role="heading"
      aria-level={level}
      className={headingStyle({ level, class: className })}
      style={[LEFT_TO_RIGHT, style]}
      {...props}
    />
  );
}
