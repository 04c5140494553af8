import { StyleSheet } from 'react-native';
import { tintOf, type Tone } from '../styles/palette';
import { usePalette } from '../styles/theme';
import { radius, space } from '../styles/tokens';
import { Announced } from './Announced';
import { Icon, type Glyph } from './Icon';
import { AlertIcon, CheckIcon, InfoIcon } from './icons';
import { layout, Row } from './Layout';

const GLYPHS: Record<Tone, Glyph> = {
  info: InfoIcon,
  success: CheckIcon,
  warning: InfoIcon,
  danger: AlertIcon,
};

interface Props {
  tone: Tone;
  glyph?: Glyph;
  /** With none, nothing is shown. */
  text: string | null | undefined | false;
}

export function Notice({ tone, glyph = GLYPHS[tone], text }: Props) {
  const backgroundColor = usePalette()[tintOf(tone)];
  if (!text) {
    return null;
  }
  return (
    <Row gap="sm" style={[layout.top, styles.notice, { backgroundColor }]}>
      <Icon glyph={glyph} colour={tone} />
      <Announced variant="label" colour={tone} style={layout.fill}>
        {text}
      </Announced>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.md, borderRadius: radius.field },
});
