import type { Colour } from '../styles/palette';
import { Icon, type Glyph } from './Icon';
import { layout } from './Layout';
import { Tappable } from './Tappable';

interface Props {
  glyph: Glyph;
  label: string;
  onPress(): void;
  colour?: Colour;
}

export const IconButton = ({ glyph, label, onPress, colour }: Props) => (
  <Tappable aria-label={label} onPress={() => onPress()} style={layout.centre}>
    <Icon glyph={glyph} colour={colour} size={22} />
  </Tappable>
);
