import { type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View, type ViewProps } from 'react-native';
import { darkColors } from '../../styles/theme';

export interface Size {
  width: number;
  height: number;
}

/** The backdrop of a full-size image. It is dark in both themes, so that colours read the same. */
export function Stage({ style, ...viewProps }: ViewProps): ReactNode {
  return <View {...viewProps} style={[styles.stage, style]} />;
}

/** Returns a view's size, and the `onLayout` handler that measures it. */
export function useLayoutSize(): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  return [size, event => setSize(event.nativeEvent.layout)];
}

const styles = StyleSheet.create({
  stage: { backgroundColor: darkColors.background, flex: 1, overflow: 'hidden' },
});
