import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { darkColors } from '../../styles/theme';

/** The backdrop of a full-size image. It is dark in both themes, so that colours read the same. */
export function ImageBackdrop({ style, ...viewProps }: ViewProps): ReactNode {
  return <View {...viewProps} style={[styles.backdrop, style]} />;
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: darkColors.background, flex: 1, overflow: 'hidden' },
});
