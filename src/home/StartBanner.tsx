import { StyleService, useStyleSheet } from '@ui-kitten/components';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { MicIcon } from '../../components/icons';
import { layout, Stack } from '../../components/Layout';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useProfile } from '../../hooks/useAccountData';
import { useStartDebrief } from '../../hooks/useStartDebrief';
import { radius, space } from '../../styles/tokens';

export function StartBanner() {
  const { t } = useTranslation();
  const styles = useStyleSheet(themedStyles);
  const start = useStartDebrief();
  const hint = t(
    useProfile()?.credits === 0 ? 'home.noCredits' : 'home.invitation',
  );
  return (
    <Tappable
      aria-label={t('startDebrief')}
      accessibilityHint={hint}
      onPress={start}
      style={[layout.row, styles.banner]}
    >
      <Stack gap="xs" style={layout.fill}>
        <Text variant="title" colour="onBrand">
          {t('startDebrief')}
        </Text>
        <Text variant="label" colour="onBrand">
          {hint}
        </Text>
      </Stack>
      <View style={[layout.centre, styles.mic]}>
        <Icon glyph={MicIcon} colour="brand" size={28} />
      </View>
    </Tappable>
  );
}

const themedStyles = StyleService.create({
  banner: {
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: space.gutter,
    borderRadius: radius.button,
    backgroundColor: 'brand',
  },
  mic: {
    width: 60,
    height: 60,
    borderRadius: radius.round,
    backgroundColor: 'onBrand',
  },
});
