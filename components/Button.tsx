import { Button as KittenButton } from '@ui-kitten/components';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { Colour } from '../styles/palette';
import { usePalette } from '../styles/theme';
import { opacity, radius, size, space } from '../styles/tokens';
import { Icon, type Glyph } from './Icon';
import { layout } from './Layout';
import { Spinner } from './Spinner';
import { touch } from './Tappable';
import { Text } from './Text';

const LOOKS = {
  primary: { text: 'onBrand', fill: 'brand', edge: 'brand' },
  secondary: { text: 'link', fill: null, edge: 'link' },
  danger: { text: 'danger', fill: 'dangerTint', edge: 'dangerTint' },
  quiet: { text: 'link', fill: null, edge: null },
} satisfies Record<string, Record<string, Colour | null>>;

interface Props {
  label: string;
  onPress(): void;
  look?: keyof typeof LOOKS;
  glyph?: Glyph;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  look = 'primary',
  glyph,
  busy,
  disabled,
  style,
}: Props) {
  const palette = usePalette();
  const { text, fill, edge } = LOOKS[look];
  const paint = (colour: Colour | null) =>
    colour ? palette[colour] : 'transparent';
  return (
    <KittenButton
      // UI Kitten renders a TouchableOpacity, which does not forward `role`.
      accessibilityRole="button"
      aria-busy={busy}
      disabled={disabled || busy}
      activeOpacity={opacity.pressed}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: paint(fill), borderColor: paint(edge) },
        disabled && touch.disabled,
        style,
      ]}
    >
      {() => (
        <>
          {busy ? (
            <Spinner colour={text} />
          ) : (
            glyph && <Icon glyph={glyph} colour={text} />
          )}
          <Text variant="control" colour={text} centred style={layout.shrink}>
            {label}
          </Text>
        </>
      )}
    </KittenButton>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.control,
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.button,
    borderWidth: 1,
  },
});
