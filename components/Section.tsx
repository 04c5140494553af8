import type { ReactNode } from 'react';
import type { Tone } from '../styles/palette';
import { IconBadge, type Glyph } from './Icon';
import { Card, layout, Row } from './Layout';
import { Heading } from './Text';

interface Props {
  title: string;
  glyph: Glyph;
  tone?: Tone;
  children: ReactNode;
}

/** A card under a heading with an icon badge. */
export const Section = ({ title, glyph, tone, children }: Props) => (
  <Card role="group" aria-label={title}>
    <Row>
      <IconBadge glyph={glyph} tone={tone} size={32} />
      <Heading variant="cardTitle" style={layout.fill}>
        {title}
      </Heading>
    </Row>
    {children}
  </Card>
);
