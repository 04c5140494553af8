import { StyleService, useStyleSheet } from '@ui-kitten/components';
import type { Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, space } from '../styles/tokens';

interface Props extends ViewProps {
  ref?: Ref<View>;
  gap?: keyof typeof space;
}

export const Stack = ({ gap = 'md', style, ...rest }: Props) => (
  <View {...rest} style={[{ gap: space[gap] }, style]} />
);

export const Row = ({ style, ...rest }: Props) => (
  <Stack {...rest} style={[layout.row, style]} />
);

export function Card({ style, ...rest }: Props) {
  const styles = useStyleSheet(themedStyles);
  return <Stack {...rest} style={[styles.card, style]} />;
}

export function Divider() {
  return <View style={useStyleSheet(themedStyles).divider} />;
}

export const layout = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  top: { alignItems: 'flex-start' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  centre: { alignItems: 'center', justifyContent: 'center' },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
});

const themedStyles = StyleService.create({
  card: {
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: 'card',
  },
  divider: { height: 1, backgroundColor: 'divider' },
});
