import { Slider } from '@miblanchard/react-native-slider';
import { StyleService, useStyleSheet } from '@ui-kitten/components';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePlayback } from '../hooks/usePlayback';
import { formatClock } from '../i18n/format';
import type { Entry } from '../services/history/entry';
import { usePalette } from '../styles/theme';
import { radius, size } from '../styles/tokens';
import { Icon } from './Icon';
import { PauseIcon, PlayIcon } from './icons';
import { layout, Row, Stack } from './Layout';
import { Notice } from './Notice';
import { Spinner } from './Spinner';
import { Tappable } from './Tappable';
import { Text } from './Text';

const STEP_MS = 5000;
const STEPS = [{ name: 'increment' }, { name: 'decrement' }];
const THUMB_TARGET = { width: size.target, height: size.target };

export function AudioPlayer({ entry }: { entry: Entry }) {
  const { t } = useTranslation();
  const styles = useStyleSheet(themedStyles);
  const palette = usePalette();
  const { phase, positionMs, lengthMs, problem, toggle, seek } =
    usePlayback(entry);
  const [draggedMs, setDraggedMs] = useState<number>();
  if (lengthMs === 0) {
    return null;
  }
  const isOn = phase === 'playing' || phase === 'loading';
  const shownMs = Math.round(Math.min(draggedMs ?? positionMs, lengthMs));
  const clock = `${formatClock(shownMs)} / ${formatClock(lengthMs)}`;

  return (
    <Stack>
      <Row>
        <Tappable
          aria-label={t(isOn ? 'player.pause' : 'player.play')}
          onPress={toggle}
          style={styles.toggle}
        >
          {phase === 'loading' ? (
            <Spinner colour="onBrand" />
          ) : (
            <Icon glyph={isOn ? PauseIcon : PlayIcon} colour="onBrand" filled />
          )}
        </Tappable>
        <View
          accessible
          // iOS has no trait for `role="slider"`, so VoiceOver could not adjust it.
          accessibilityRole="adjustable"
          aria-label={t('player.position')}
          aria-valuemin={0}
          aria-valuemax={Math.round(lengthMs)}
          aria-valuenow={shownMs}
          aria-valuetext={clock}
          accessibilityActions={STEPS}
          onAccessibilityAction={({ nativeEvent: { actionName } }) =>
            seek(positionMs + (actionName === 'increment' ? STEP_MS : -STEP_MS))
          }
          style={layout.fill}
        >
          <Slider
            trackClickable
            value={shownMs}
            maximumValue={lengthMs}
            onValueChange={([ms]) => setDraggedMs(ms)}
            onSlidingComplete={([ms = 0]) => {
              setDraggedMs(undefined);
              seek(ms);
            }}
            containerStyle={styles.slider}
            thumbTouchSize={THUMB_TARGET}
            thumbTintColor={palette.link}
            minimumTrackTintColor={palette.link}
            maximumTrackTintColor={palette.divider}
          />
        </View>
        <Text variant="caption" colour="muted" style={styles.clock}>
          {clock}
        </Text>
      </Row>
      <Notice tone="warning" text={problem && t(`player.${problem}`)} />
    </Stack>
  );
}

const themedStyles = StyleService.create({
  toggle: {
    alignItems: 'center',
    borderRadius: radius.round,
    backgroundColor: 'brand',
  },
  slider: { height: size.target },
  clock: { fontVariant: ['tabular-nums'] },
});
