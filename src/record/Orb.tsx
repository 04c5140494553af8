import { StyleService, useStyleSheet } from '@ui-kitten/components';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { Icon, type Glyph } from '../../components/Icon';
import { layout } from '../../components/Layout';
import { TAKE } from '../../domain/limits';
import { usePalette } from '../../styles/theme';
import { radius } from '../../styles/tokens';

const RING = { cx: 50, cy: 50, r: 48, strokeWidth: 2.5, fill: 'none' };
const RING_LENGTH = 2 * Math.PI * RING.r;
/** What the rest of the screen needs, top to bottom. */
const OTHER_HEIGHT = 440;

interface Props {
  glyph: Glyph;
  level: number;
  elapsedMs: number;
  isEnding?: boolean;
}

/** The halo follows the voice, and the ring fills as the time is used. */
export function Orb({ glyph, level, elapsedMs, isEnding }: Props) {
  const { t } = useTranslation();
  const styles = useStyleSheet(themedStyles);
  const palette = usePalette();
  const room = useWindowDimensions().height - OTHER_HEIGHT;
  const size = Math.max(96, Math.min(room, 264));
  const halo = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(0.54 + level * 0.38, { duration: 100 }) }],
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('record.level')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(level * 100)}
      style={[layout.centre, { width: size, height: size }]}
    >
      <Svg viewBox="0 0 100 100" style={[StyleSheet.absoluteFill, styles.ring]}>
        <Circle {...RING} stroke={palette.card} />
        <Circle
          {...RING}
          stroke={isEnding ? palette.warning : palette.brand}
          strokeLinecap="round"
          strokeDasharray={RING_LENGTH}
          strokeDashoffset={RING_LENGTH * (1 - elapsedMs / TAKE.maxMs)}
        />
      </Svg>
      <Animated.View style={[StyleSheet.absoluteFill, styles.halo, halo]} />
      <View style={[layout.centre, styles.core]}>
        <Icon glyph={glyph} colour="onBrand" size={size / 5} />
      </View>
    </View>
  );
}

const themedStyles = StyleService.create({
  ring: { transform: [{ rotate: '-90deg' }] },
  halo: { borderRadius: radius.round, backgroundColor: 'brand', opacity: 0.2 },
  core: {
    width: '50%',
    height: '50%',
    borderRadius: radius.round,
    backgroundColor: 'brand',
  },
});
