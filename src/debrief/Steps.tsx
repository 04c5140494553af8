import { StyleService, useStyleSheet } from '@ui-kitten/components';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Announced } from '../../components/Announced';
import { IconBadge } from '../../components/Icon';
import { CheckIcon } from '../../components/icons';
import { Divider, layout, Row } from '../../components/Layout';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import type { EntryStatus } from '../../services/history/entry';
import { radius } from '../../styles/tokens';

const STEPS = ['uploading', 'transcribing', 'analysing'] as const;
const MARK = 32;

export function Steps({ status }: { status: EntryStatus }) {
  const { t } = useTranslation();
  const styles = useStyleSheet(themedStyles);
  const current = STEPS.findIndex(step => step === status);
  return (
    <>
      {STEPS.map((step, index) => (
        <Row key={step}>
          {index < current ? (
            <IconBadge glyph={CheckIcon} tone="success" size={MARK} />
          ) : (
            <View
              style={[
                layout.centre,
                styles.mark,
                index === current && styles.now,
              ]}
            >
              {index === current && <Spinner colour="info" />}
            </View>
          )}
          {index === current ? (
            <Announced variant="cardTitle">{`${t(`status.${step}`)}…`}</Announced>
          ) : (
            <Text variant="control" colour="muted" aria-hidden>
              {t(`status.${step}`)}
            </Text>
          )}
        </Row>
      ))}
      <Divider />
      <Text variant="helper" colour="muted">
        {t('progress.canLeave')}
      </Text>
    </>
  );
}

const themedStyles = StyleService.create({
  mark: {
    width: MARK,
    height: MARK,
    borderWidth: 2,
    borderRadius: radius.round,
    borderColor: 'divider',
  },
  now: { borderColor: 'infoTint', backgroundColor: 'infoTint' },
});
