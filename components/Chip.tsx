import { StyleService, useStyleSheet } from '@ui-kitten/components';
import { radius, space } from '../styles/tokens';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  label: string;
  chosen: boolean;
  onPress(): void;
}

/** One choice in a `radiogroup`. */
export function Chip({ label, chosen, onPress }: Props) {
  const styles = useStyleSheet(themedStyles);
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.chip, chosen && styles.chosen]}
    >
      <Text variant="label" colour={chosen ? 'onBrand' : 'ink'}>
        {label}
      </Text>
    </Tappable>
  );
}

const themedStyles = StyleService.create({
  chip: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.round,
    backgroundColor: 'card',
  },
  chosen: { backgroundColor: 'brand' },
});
