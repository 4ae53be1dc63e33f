import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { shadows } from '@/constants/theme';

const cardStyle = tva({ base: 'gap-3 rounded-xl border border-line bg-surface p-4' });

export function Card({ className, style, ...props }: ViewProps): ReactElement {
  return (
    <View
      className={cardStyle({ class: className })}
      style={[{ boxShadow: shadows.card }, style]}
      {...props}
    />
  );
}
