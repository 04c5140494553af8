import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { tintOf, type Colour, type Tone } from '../styles/palette';
import { usePalette } from '../styles/theme';
import { radius, size as sizes } from '../styles/tokens';

export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  colour?: Colour;
  size?: number;
  filled?: boolean;
}

export function Icon({
  glyph: Shape,
  colour = 'ink',
  size = sizes.icon,
  filled,
}: Props) {
  const color = usePalette()[colour];
  return (
    <View aria-hidden>
      <Shape color={color} fill={filled ? color : 'none'} size={size} />
    </View>
  );
}

interface BadgeProps {
  glyph: Glyph;
  tone?: Tone;
  size?: number;
}

export function IconBadge({
  glyph,
  tone = 'info',
  size = sizes.badge,
}: BadgeProps) {
  const backgroundColor = usePalette()[tintOf(tone)];
  return (
    <View
      style={[styles.badge, { width: size, height: size, backgroundColor }]}
    >
      <Icon glyph={glyph} colour={tone} size={Math.max(18, size * 0.42)} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
