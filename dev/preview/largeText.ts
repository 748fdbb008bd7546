import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

const FONT_SCALE = 2;

/** What `forwardRef` returns, which is how the browser's `Text` and `TextInput` are made. */
interface ForwardRefComponent {
  render(props: TextProps, ref: unknown): ReactNode;
}

function scaleProps(props: TextProps): TextProps {
  const { allowFontScaling = true, maxFontSizeMultiplier, style } = props;
  const scale = allowFontScaling ? Math.min(FONT_SCALE, maxFontSizeMultiplier || Infinity) : 1;
  const { fontSize, lineHeight } = StyleSheet.flatten([style]);
  const scaledStyle = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return { ...props, style: [style, scaledStyle] };
}

/** Applies React Native's font scaling at 200%, which react-native-web does not implement. */
export function installLargeText(): void {
  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleProps(props), ref);
  }
  // A resize replaces the dimensions, with a font scale of 1.
  const setFontScale = (): void => {
    Dimensions.get('window').fontScale = FONT_SCALE;
  };
  setFontScale();
  Dimensions.addEventListener('change', setFontScale);
}
