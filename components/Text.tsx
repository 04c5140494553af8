import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import type { Colour } from '../styles/palette';
import { usePalette } from '../styles/theme';
import { typography, type TextVariant } from '../styles/tokens';

export interface Props extends Omit<TextProps, 'children'> {
  variant?: TextVariant;
  colour?: Colour;
  centred?: boolean;
  children: ReactNode;
}

// UI Kitten's Text resolves its Eva mapping on every render, which slows History search.
export function Text({
  variant = 'body',
  colour = 'ink',
  centred,
  style,
  children,
  ...rest
}: Props) {
  const color = usePalette()[colour];
  const textAlign = centred ? 'center' : undefined;
  return (
    <NativeText
      {...rest}
      style={[typography[variant], { color, textAlign }, style]}
    >
      {children}
    </NativeText>
  );
}

export const Heading = (props: Props) => (
  <Text role="heading" variant="section" {...props} />
);
