import { useEffect, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { space } from '../styles/tokens';

interface Props {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** One short fade and rise, which Reanimated skips under reduced motion. */
export function Appear({ children, style }: Props) {
  const shown = useSharedValue(0);
  useEffect(() => shown.set(withTiming(1, { duration: 220 })), [shown]);
  const motion = useAnimatedStyle(() => ({
    opacity: shown.get(),
    transform: [{ translateY: (1 - shown.get()) * space.md }],
  }));
  return <Animated.View style={[style, motion]}>{children}</Animated.View>;
}
