import type { ReactElement } from 'react';
import { Pressable, type ViewProps } from 'react-native';

export interface PointButtonProps extends ViewProps {
  onPress: () => void;
}

export function PointButton({ onPress, className = '', ...props }: PointButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`active:opacity-90 ${className}`}
      {...props}
    />
  );
}
