import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';

import { useSpoken } from './useSpoken';

export interface LabelledProps {
  label: string;
  /** The label is then for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string | null;
}

/** A control with its label above it, and its error or hint below. */
export function Labelled({
  label,
  hideLabel,
  hint,
  error,
  children,
}: LabelledProps & { children: ReactNode }): ReactElement {
  useSpoken(error);
  return (
    <View className="gap-1.5">
      {!hideLabel && <Text variant="label">{label}</Text>}
      {children}
      {error ? (
        <Text role="alert" variant="label" className="text-danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}
