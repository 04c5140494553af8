import { Canvas, RoundedRect } from '@shopify/react-native-skia';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { layout, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import type { ThemeCount } from '../../domain/documents';
import { formatTheme } from '../../i18n/format';
import { tintOf, type Tone } from '../../styles/palette';
import { usePalette } from '../../styles/theme';
import { space, typography } from '../../styles/tokens';

const BAR = 10;
const MAX_FONT_SCALE = 1.3;

interface Props {
  counts: ThemeCount[];
  /** The number of debriefs, which a full bar stands for. */
  total: number;
  tone: Tone;
}

/** Skia draws the bars. The labels are real text, so a screen reader has the whole chart. */
export function ThemeChart({ counts, total, tone }: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const scale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const barTop = typography.label.lineHeight * scale + space.xs;
  const height = barTop + BAR + space.md;
  const label = {
    variant: 'label',
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  } as const;

  return (
    <View
      testID="chart"
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Canvas style={layout.fill}>
          {counts.map(({ theme, count }, index) => {
            const bar = {
              x: 0,
              y: index * height + barTop,
              height: BAR,
              r: BAR / 2,
            };
            return (
              <Fragment key={theme}>
                <RoundedRect
                  {...bar}
                  width={width}
                  color={palette[tintOf(tone)]}
                />
                <RoundedRect
                  {...bar}
                  width={Math.max((width * count) / total, BAR)}
                  color={palette[tone]}
                />
              </Fragment>
            );
          })}
        </Canvas>
      </View>
      {counts.map(({ theme, count }) => (
        <Row
          key={theme}
          accessible
          role="img"
          aria-label={t('patterns.bar', {
            theme: formatTheme(theme),
            count,
            total,
          })}
          style={[layout.top, { height }]}
        >
          <Text
            {...label}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={layout.fill}
          >
            {formatTheme(theme)}
          </Text>
          <Text {...label} colour="muted">
            {t('patterns.share', { count, total })}
          </Text>
        </Row>
      ))}
    </View>
  );
}
