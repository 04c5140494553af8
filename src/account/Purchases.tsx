import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, layout, Row } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import type { Purchase } from '../../domain/documents';
import { useAccount } from '../../hooks/contexts';
import { useObservable } from '../../hooks/useObservable';
import { formatDay } from '../../i18n/format';
import type { Tone } from '../../styles/palette';

const TONES: Record<Purchase['status'], Tone> = {
  paid: 'success',
  pending: 'warning',
  failed: 'danger',
  refunded: 'info',
};

export function Purchases() {
  const { t } = useTranslation();
  const purchases = [...useObservable(useAccount().purchases).values()];
  purchases.sort((a, b) => b.createdAt - a.createdAt);
  return (
    <Card>
      {purchases.map(({ id, credits, createdAt, status }) => (
        <Row key={id}>
          <View style={layout.fill}>
            <Text variant="label">{t('credits', { count: credits })}</Text>
            <Text variant="helper" colour="muted">
              {formatDay(createdAt)}
            </Text>
          </View>
          <Pill tone={TONES[status]} label={t(`account.purchase.${status}`)} />
        </Row>
      ))}
      {purchases.length === 0 && (
        <Text variant="small" colour="muted">
          {t('account.noPurchases')}
        </Text>
      )}
    </Card>
  );
}
