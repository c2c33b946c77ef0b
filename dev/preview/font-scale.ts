// Browsers have no system text size, so the root element's `--font-scale` stands in for it.
// react-native-web ignores the props that limit it, and always reports a `fontScale` of 1.
import type { ReactNode, Ref } from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
} from 'react-native';
import {
  FONT_SCALE_PROPERTY,
  MAX_FONT_SCALE_PROPERTY,
  scaleFontLength,
} from './font-scale-css';

interface ForwardRefComponent {
  render: (props: object, ref: Ref<unknown>) => ReactNode;
}

/** Nested text inherits the limit, as it does on a phone. */
function getScalingStyle({
  allowFontScaling,
  maxFontSizeMultiplier,
  style,
}: TextProps): Record<string, string> {
  const { fontSize, lineHeight } = StyleSheet.flatten([style]);
  const maxScale = allowFontScaling === false ? 1 : maxFontSizeMultiplier;
  return {
    ...(maxScale && { [MAX_FONT_SCALE_PROPERTY]: String(maxScale) }),
    ...(fontSize && { fontSize: scaleFontLength(`${fontSize}px`) }),
    ...(lineHeight && { lineHeight: scaleFontLength(`${lineHeight}px`) }),
  };
}

function isForwardRef(component: object): component is ForwardRefComponent {
  return 'render' in component;
}

function addScalingStyle(component: object): void {
  if (!isForwardRef(component)) {
    throw new TypeError('component must be the result of forwardRef');
  }
  const { render } = component;
  component.render = (props: TextProps, ref) =>
    render({ ...props, style: [props.style, getScalingStyle(props)] }, ref);
}

function updateWindowFontScale(): void {
  Dimensions.get('window').fontScale = Number(
    document.documentElement.style.getPropertyValue(FONT_SCALE_PROPERTY) || 1,
  );
}

addScalingStyle(Text);
addScalingStyle(TextInput);

// This listener is the first, so every `useWindowDimensions` sees its value.
Dimensions.addEventListener('change', updateWindowFontScale);
updateWindowFontScale();
new MutationObserver(() =>
  visualViewport?.dispatchEvent(new Event('resize')),
).observe(document.documentElement, { attributeFilter: ['style'] });
