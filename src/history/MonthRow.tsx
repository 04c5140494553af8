import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { layout, Row } from '../../components/Layout';
import { Heading, Text } from '../../components/Text';
import { formatMonth } from '../../i18n/format';
import type { MonthHeading } from '../../services/history/grouping';
import { space } from '../../styles/tokens';

export const MonthRow = memo(({ month, count }: MonthHeading) => {
  const { t } = useTranslation();
  return (
    <Row style={styles.row}>
      <Heading variant="cardTitle" style={layout.fill}>
        {formatMonth(month)}
      </Heading>
      <Text variant="helper" colour="muted">
        {t('history.debriefs', { count })}
      </Text>
    </Row>
  );
});

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: space.gutter,
    paddingTop: space.sm,
    paddingBottom: space.md,
  },
});
