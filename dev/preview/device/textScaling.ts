import type { ReactNode } from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
} from 'react-native';

// react-native-web has no text size setting. This module adds one that behaves as a phone's does.

const SCALE_PROPERTY = '--font-scale';
const SCALED_STYLE_KEYS = ['fontSize', 'lineHeight'] as const;

/** The shape of a `forwardRef` component. */
interface TextComponent {
  render(props: TextProps, ref: unknown): ReactNode;
}

let currentFontScale = 1;

function addScaledStyle(props: TextProps): TextProps {
  if (props.allowFontScaling === false) {
    return props;
  }
  const style = StyleSheet.flatten(props.style) ?? {};
  const multiplier = `min(var(${SCALE_PROPERTY}), ${props.maxFontSizeMultiplier || 'infinity'})`;
  const scaledEntries = SCALED_STYLE_KEYS.filter(key => style[key]).map(key => [
    key,
    `calc(${style[key]}px * ${multiplier})`,
  ]);
  return { ...props, style: [props.style, Object.fromEntries(scaledEntries)] };
}

/** Call it before the first render, so that its listener runs before those of the app. */
export function installTextScaling(): void {
  for (const component of [Text, TextInput] as unknown as TextComponent[]) {
    const { render } = component;
    component.render = (props, ref) => render(addScaledStyle(props), ref);
  }
  // The first read resets `fontScale`, and so does every resize.
  Dimensions.get('window');
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = currentFontScale;
  });
}

export function setFontScale(fontScale: number): void {
  document.documentElement.style.setProperty(SCALE_PROPERTY, `${fontScale}`);
  if (fontScale !== currentFontScale) {
    currentFontScale = fontScale;
    window.visualViewport?.dispatchEvent(new Event('resize'));
  }
}
