import { StyleSheet, View } from 'react-native';
import { tintOf, type Tone } from '../styles/palette';
import { usePalette } from '../styles/theme';
import { radius, space } from '../styles/tokens';
import { Text } from './Text';

export function Pill({ label, tone }: { label: string; tone: Tone }) {
  const backgroundColor = usePalette()[tintOf(tone)];
  return (
    <View style={[styles.pill, { backgroundColor }]}>
      <Text variant="pill" colour={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.field,
  },
});
