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

export interface TextProps extends NativeTextProps {
  variant?: 'body' | 'strong' | 'label' | 'caption' | 'score';
}

export function Text({ variant = 'body', className, ...props }: TextProps): ReactElement {
  return <NativeText className={textStyle({ variant, class: className })} {...props} />;
}

const headingStyle = tva({
  base: 'font-bold text-ink',
  variants: { level: { 1: 'text-2xl', 2: 'text-lg', 3: 'text-base' } },
});

interface HeadingProps extends NativeTextProps {
  level?: 1 | 2 | 3;
}

export function Heading({ level = 2, className, ...props }: HeadingProps): ReactElement {
  return (
    <NativeText
      role="heading"
      aria-level={level}
      className={headingStyle({ level, class: className })}
      {...props}
    />
  );
}
