import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../styles/palette';
import { space } from '../styles/tokens';
import { Announced } from './Announced';
import { Button } from './Button';
import { IconBadge, type Glyph } from './Icon';
import { layout, Stack } from './Layout';
import { Spinner } from './Spinner';
import { Text } from './Text';

interface Props {
  glyph: Glyph;
  tone?: Tone;
  title?: string;
  body: string;
  action?: { label: string; onPress(): void };
  children?: ReactNode;
}

export const EmptyState = ({
  glyph,
  tone,
  title,
  body,
  action,
  children,
}: Props) => (
  <Stack gap="lg" style={[layout.centre, styles.state]}>
    <IconBadge glyph={glyph} tone={tone} size={104} />
    <Stack gap="sm" style={styles.wide}>
      {title && (
        <Announced role="heading" variant="section" centred>
          {title}
        </Announced>
      )}
      <Text variant="small" colour="muted" centred>
        {body}
      </Text>
    </Stack>
    {children}
    {action && <Button {...action} look="secondary" style={styles.wide} />}
  </Stack>
);

export const Loading = ({ label }: { label: string }) => (
  <Stack gap="lg" style={[layout.centre, styles.state]}>
    <Spinner size="large" />
    <Announced variant="small" colour="muted" centred>
      {label}
    </Announced>
  </Stack>
);

const styles = StyleSheet.create({
  state: { flexGrow: 1, paddingVertical: space.lg },
  wide: { alignSelf: 'stretch' },
});
