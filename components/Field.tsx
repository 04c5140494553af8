import { StyleService, useStyleSheet } from '@ui-kitten/components';
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { usePalette } from '../styles/theme';
import { fonts, radius, size, space, typography } from '../styles/tokens';
import { Announced } from './Announced';
import { Icon, type Glyph } from './Icon';
import { layout, Stack } from './Layout';
import { Text } from './Text';

interface FrameProps {
  label?: string;
  error?: string | null;
  focused?: boolean;
  children: ReactNode;
}

export function FieldFrame({ label, error, focused, children }: FrameProps) {
  const styles = useStyleSheet(themedStyles);
  return (
    <Stack gap="sm">
      {label && (
        <Text variant="label" colour="muted" aria-hidden>
          {label}
        </Text>
      )}
      <View
        style={[
          styles.frame,
          focused && styles.focused,
          !!error && styles.wrong,
        ]}
      >
        {children}
      </View>
      {error && (
        <Announced variant="helper" colour="danger">
          {error}
        </Announced>
      )}
    </Stack>
  );
}

export interface FieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  /** For a field that a heading or an icon already names. */
  hideLabel?: boolean;
  glyph?: Glyph;
  error?: string | null;
  trailing?: ReactNode;
}

// UI Kitten's Input wraps the field in a touchable, which VoiceOver cannot enter.
export function Field({
  label,
  hideLabel,
  glyph,
  error,
  trailing,
  style,
  ...input
}: FieldProps) {
  const styles = useStyleSheet(themedStyles);
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame
      label={hideLabel ? undefined : label}
      error={error}
      focused={focused}
    >
      <View style={[layout.row, glyph && styles.withGlyph]}>
        {glyph && <Icon glyph={glyph} colour="muted" />}
        <TextInput
          {...input}
          aria-label={label}
          placeholderTextColor={palette.muted}
          style={[styles.input, input.multiline && styles.multiline, style]}
          onFocus={() => setFocused(true)}
          onBlur={event => {
            setFocused(false);
            input.onBlur?.(event);
          }}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}

const themedStyles = StyleService.create({
  frame: {
    minHeight: size.control,
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.field,
    borderColor: 'fieldBorder',
    backgroundColor: 'card',
  },
  focused: {
    borderColor: 'link',
    outlineColor: 'link',
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  wrong: { borderColor: 'danger', outlineColor: 'danger' },
  withGlyph: { paddingLeft: space.md },
  input: {
    ...fonts.regular,
    fontSize: typography.body.fontSize,
    flex: 1,
    minWidth: 0,
    minHeight: size.control - 2,
    padding: space.md,
    color: 'ink',
  },
  multiline: {
    lineHeight: typography.small.lineHeight,
    textAlignVertical: 'top',
  },
});
