import { Text as KittenText, type TextProps } from '@ui-kitten/components';
import type { ReactNode } from 'react';
import type { Colour } from '../styles/palette';
import { usePalette } from '../styles/theme';
import { typography, type TextVariant } from '../styles/tokens';

export interface Props extends Omit<TextProps, 'children'> {
  variant?: TextVariant;
  colour?: Colour;
  centred?: boolean;
  children: ReactNode;
}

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
    <KittenText
      {...rest}
      style={[typography[variant], { color, textAlign }, style]}
    >
      <>{children}</>
    </KittenText>
  );
}

export const Heading = (props: Props) => (
  <Text role="heading" variant="section" {...props} />
);
