import type { Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { opacity, size } from '../styles/tokens';

interface Props extends PressableProps {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
}

/** A button with no look of its own: large enough for a thumb, and dimmed by a press. */
export const Tappable = ({ style, ...rest }: Props) => (
  <Pressable
    role="button"
    {...rest}
    style={({ pressed }) => [
      touch.target,
      style,
      pressed && touch.pressed,
      rest.disabled && touch.disabled,
    ]}
  />
);

export const touch = StyleSheet.create({
  target: {
    minWidth: size.target,
    minHeight: size.target,
    justifyContent: 'center',
  },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});
