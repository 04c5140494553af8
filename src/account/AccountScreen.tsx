import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { IconBadge, type Glyph } from '../../components/Icon';
import { AccountIcon, CreditsIcon } from '../../components/icons';
import { Card, Divider, layout, Row } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { Heading, Text } from '../../components/Text';
import { useAccount } from '../../hooks/contexts';
import { useProfile } from '../../hooks/useAccountData';
import { AccountActions } from './AccountActions';
import { Purchases } from './Purchases';

const Fact = ({
  glyph,
  label,
  value,
}: {
  glyph: Glyph;
  label: string;
  value: string;
}) => (
  <Row>
    <IconBadge glyph={glyph} />
    <View style={layout.fill}>
      <Text variant="helper" colour="muted">
        {label}
      </Text>
      <Text variant="cardTitle">{value}</Text>
    </View>
  </Row>
);

export function AccountScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { email } = useAccount();
  const profile = useProfile();
  const balance = profile
    ? t('credits', { count: profile.credits })
    : t('account.balanceUnknown');
  return (
    <Screen bar={{ title: t('tab.Account') }}>
      <Card>
        <Fact
          glyph={AccountIcon}
          label={t('account.signedInAs')}
          value={email}
        />
        <Divider />
        <Fact
          glyph={CreditsIcon}
          label={t('account.balance')}
          value={balance}
        />
        <Button
          label={t('buyCredits')}
          onPress={() => navigation.navigate('BuyCredits')}
        />
      </Card>
      <Heading>{t('account.purchases')}</Heading>
      <Purchases />
      <Heading>{t('account.manage')}</Heading>
      <AccountActions />
    </Screen>
  );
}
