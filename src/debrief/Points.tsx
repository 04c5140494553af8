import { StyleService, useStyleSheet } from '@ui-kitten/components';
import { Fragment, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { ForwardIcon, TipIcon } from '../../components/icons';
import { Divider, layout, Row, Stack } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import type { Strength, WeakSpot } from '../../domain/documents';
import { formatTheme } from '../../i18n/format';
import type { Tone } from '../../styles/palette';
import { radius, space } from '../../styles/tokens';
import type { ShownQuote } from './Transcript';

interface Shared {
  tone: Tone;
  onQuote(quote: ShownQuote): void;
}

function Point({
  point,
  tone,
  onQuote,
}: Shared & { point: Strength | WeakSpot }) {
  const { t } = useTranslation();
  const styles = useStyleSheet(themedStyles);
  const origin = useRef<View>(null);
  const { theme, detail, quote } = point;
  return (
    <Stack gap="sm">
      <Pill tone={tone} label={formatTheme(theme)} />
      <Text variant="small" selectable>
        {detail}
      </Text>
      <Tappable
        ref={origin}
        aria-label={t('debrief.showQuote', { quote })}
        onPress={() => onQuote({ text: quote, tone, origin })}
        style={[layout.row, styles.quote]}
      >
        <Text variant="helper" colour="muted" style={layout.fill}>
          {`“${quote}”`}
        </Text>
        <Icon glyph={ForwardIcon} colour="muted" size={16} />
      </Tappable>
      {'nextTime' in point && (
        <Row gap="sm" style={layout.top}>
          <Icon glyph={TipIcon} colour="link" />
          <View style={layout.fill}>
            <Text variant="label" colour="link">
              {t('debrief.nextTime')}
            </Text>
            <Text variant="small" selectable>
              {point.nextTime}
            </Text>
          </View>
        </Row>
      )}
    </Stack>
  );
}

interface Props extends Shared {
  points: (Strength | WeakSpot)[];
  ifNone: string;
}

export function Points({ points, ifNone, ...shared }: Props) {
  if (points.length === 0) {
    return (
      <Text variant="small" colour="muted">
        {ifNone}
      </Text>
    );
  }
  return points.map((point, index) => (
    <Fragment key={index}>
      {index > 0 && <Divider />}
      <Point point={point} {...shared} />
    </Fragment>
  ));
}

const themedStyles = StyleService.create({
  quote: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.field,
    backgroundColor: 'page',
  },
});
