import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { CreditsIcon } from '../../components/icons';
import { Stack } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { Heading, Text } from '../../components/Text';
import { useAccount } from '../../hooks/contexts';
import { useProfile } from '../../hooks/useAccountData';
import type { ScreenProps } from '../../navigation/routes';
import { Packs } from './Packs';
import { PendingReceipts } from './PendingReceipts';

export function BuyCreditsScreen({ navigation }: ScreenProps<'BuyCredits'>) {
  const { t } = useTranslation();
  const { shop } = useAccount();
  const profile = useProfile();
  return (
    <Screen bar={{ title: t('buyCredits'), onBack: navigation.goBack }}>
      <Stack gap="xs">
        {profile && (
          <Heading variant="title" centred>
            {t('shop.balance', { count: profile.credits })}
          </Heading>
        )}
        <Text variant="small" colour="muted" centred>
          {t('shop.terms')}
        </Text>
      </Stack>
      <PendingReceipts />
      {shop ? (
        <Packs shop={shop} />
      ) : (
        <EmptyState
          glyph={CreditsIcon}
          tone="warning"
          title={t('shop.unavailable.title')}
          body={t('shop.unavailable.body')}
        />
      )}
    </Screen>
  );
}
