import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { size, space } from '../styles/tokens';
import { IconButton } from './IconButton';
import { BackIcon, CloseIcon } from './icons';
import { layout, Row } from './Layout';
import { Heading, Text } from './Text';

export interface TopBarProps {
  title: string;
  subtitle?: string;
  onBack?(): void;
  onClose?(): void;
  action?: ReactNode;
}

export function TopBar({
  title,
  subtitle,
  onBack,
  onClose,
  action,
}: TopBarProps) {
  const { t } = useTranslation();
  return (
    <Row gap="xs" style={styles.bar}>
      <View style={styles.side}>
        {onBack && (
          <IconButton glyph={BackIcon} label={t('back')} onPress={onBack} />
        )}
        {onClose && (
          <IconButton glyph={CloseIcon} label={t('close')} onPress={onClose} />
        )}
      </View>
      <View style={layout.fill}>
        <Heading centred numberOfLines={subtitle ? 1 : undefined}>
          {title}
        </Heading>
        {subtitle && (
          <Text variant="helper" colour="muted" centred numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      <View style={styles.side}>{action}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 60, paddingTop: space.xs, paddingHorizontal: space.md },
  side: { width: size.target },
});
