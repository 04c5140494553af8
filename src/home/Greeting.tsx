import { useNavigation } from '@react-navigation/native';
import { StyleService, useStyleSheet } from '@ui-kitten/components';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { CreditsIcon } from '../../components/icons';
import { layout, Row } from '../../components/Layout';
import { Tappable } from '../../components/Tappable';
import { Heading, Text } from '../../components/Text';
import { useProfile } from '../../hooks/useAccountData';
import { radius, size, space } from '../../styles/tokens';

function partOfDay(hour: number) {
  if (hour < 12) {
    return 'morning';
  }
  return hour < 18 ? 'afternoon' : 'evening';
}

export function Greeting() {
  const { t } = useTranslation();
  const styles = useStyleSheet(themedStyles);
  const navigation = useNavigation();
  const profile = useProfile();
  return (
    <Row gap="sm" style={[layout.wrap, layout.spread, styles.row]}>
      <Heading variant="greeting" style={layout.shrink}>
        {t(`home.${partOfDay(new Date().getHours())}`)}
      </Heading>
      {profile && (
        <Tappable
          style={[layout.row, styles.balance]}
          onPress={() => navigation.navigate('BuyCredits')}
        >
          <Icon glyph={CreditsIcon} colour="link" />
          <Text variant="label">
            {t('credits', { count: profile.credits })}
          </Text>
        </Tappable>
      )}
    </Row>
  );
}

const themedStyles = StyleService.create({
  row: { minHeight: size.target, marginTop: space.md },
  balance: {
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.round,
    backgroundColor: 'card',
  },
});
