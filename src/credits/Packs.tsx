import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState, Loading } from '../../components/EmptyState';
import { IconBadge } from '../../components/Icon';
import { CreditsIcon, OfflineIcon } from '../../components/icons';
import { Card, layout, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Heading, Text } from '../../components/Text';
import { PACKS } from '../../domain/packs';
import { useProfile } from '../../hooks/useAccountData';
import { useAction } from '../../hooks/useAction';
import type { Shop } from '../../services/credits';
import type { Offer } from '../../services/platform';

export function Packs({ shop }: { shop: Shop }) {
  const { t } = useTranslation();
  const profile = useProfile();
  const buy = useAction(shop.buy);
  const [offers, setOffers] = useState<Offer[] | 'loading' | 'failed'>(
    'loading',
  );
  const load = useCallback(() => {
    setOffers('loading');
    shop.offers().then(setOffers, () => setOffers('failed'));
  }, [shop]);
  useEffect(load, [load]);

  if (offers === 'loading') {
    return <Loading label={t('shop.loading')} />;
  }
  if (offers === 'failed') {
    return (
      <EmptyState
        glyph={OfflineIcon}
        tone="warning"
        title={t('shop.noPrices')}
        body={t('refusal.store_unreachable')}
        action={{ label: t('tryAgain'), onPress: load }}
      />
    );
  }

  return (
    <>
      <Notice tone="danger" text={buy.problem} />
      {offers.map(({ pack, price }) => (
        <Card key={pack} gap="lg">
          <Row>
            <IconBadge glyph={CreditsIcon} />
            <Heading style={layout.fill}>
              {t('shop.pack', { count: PACKS[pack].credits })}
            </Heading>
            <Text variant="section">{price}</Text>
          </Row>
          <Button
            label={t('shop.buy', { count: PACKS[pack].credits })}
            disabled={!profile || buy.busy}
            onPress={() => profile && buy.run(pack, profile)}
          />
        </Card>
      ))}
    </>
  );
}
