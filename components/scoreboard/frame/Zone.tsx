import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

/** A box of fixed size. Its content is out of the flow, so a change in it lays out nothing else. */
export function Zone({
  size,
  style,
  ...props
}: ViewProps & { size: Pick<ViewStyle, 'width' | 'height'> }): ReactElement {
  return (
    <View style={size}>
      <View
        className="web:contain-layout web:contain-size"
        style={[StyleSheet.absoluteFill, style]}
        {...props}
      />
    </View>
  );
}
