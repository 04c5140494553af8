import { StyleService, useStyleSheet } from '@ui-kitten/components';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space } from '../styles/tokens';
import { Appear } from './Appear';
import { IconButton } from './IconButton';
import { CloseIcon } from './icons';
import { layout, Row, Stack } from './Layout';
import { Heading } from './Text';

interface Props {
  title: string;
  onClose(): void;
  footer: ReactNode;
  children: ReactNode;
}

/** Open for as long as it is rendered. */
export function Sheet({ title, onClose, footer, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyleSheet(themedStyles);
  const { top, bottom } = useSafeAreaInsets();
  const safe = { marginTop: top + space.lg, paddingBottom: bottom + space.lg };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <View
        style={[StyleSheet.absoluteFill, styles.scrim]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        style={plain.frame}
      >
        <Appear style={[styles.sheet, safe]}>
          <Row style={styles.header}>
            <Heading style={layout.fill}>{title}</Heading>
            <IconButton
              glyph={CloseIcon}
              label={t('close')}
              onPress={onClose}
            />
          </Row>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          <Stack gap="sm" style={styles.footer}>
            {footer}
          </Stack>
        </Appear>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const plain = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
});

const themedStyles = StyleService.create({
  scrim: { backgroundColor: 'scrim' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: 'card',
  },
  header: {
    padding: space.md,
    paddingLeft: space.gutter,
    paddingBottom: space.xs,
  },
  content: {
    gap: space.lg,
    paddingHorizontal: space.gutter,
    paddingBottom: space.sm,
  },
  footer: { paddingHorizontal: space.gutter, paddingTop: space.md },
});
