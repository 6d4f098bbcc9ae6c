import type { ForwardRefRenderFunction } from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
  type TextStyle,
} from 'react-native';

type RenderText = ForwardRefRenderFunction<unknown, TextProps>;

function getScaledStyle(props: TextProps, fontScale: number): TextStyle {
  const { allowFontScaling = true, maxFontSizeMultiplier, style } = props;
  const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier ?? Infinity) : 1;
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  return { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
}

/** Stands in for a phone's text size setting, which react-native-web does not have. */
export function simulateFontScale(fontScale: number): void {
  if (fontScale === 1) return;
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });

  for (const component of [Text, TextInput]) {
    const renderUnscaled = Reflect.get(component, 'render') as RenderText;
    const renderScaled: RenderText = (props, ref) =>
      renderUnscaled({ ...props, style: [props.style, getScaledStyle(props, fontScale)] }, ref);
    Object.assign(component, { render: renderScaled });
  }
}
