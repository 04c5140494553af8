import { ActivityIndicator } from 'react-native';
import type { Colour } from '../styles/palette';
import { usePalette } from '../styles/theme';

interface Props {
  colour?: Colour;
  size?: 'small' | 'large';
}

/** Decoration: the words beside it say what is going on. */
export function Spinner({ colour = 'link', size = 'small' }: Props) {
  return (
    <ActivityIndicator aria-hidden color={usePalette()[colour]} size={size} />
  );
}
