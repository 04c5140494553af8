import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { layout, Row, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { STAGES, type Stage } from '../../domain/inputs';

interface Props {
  value: Stage;
  onChange(stage: Stage): void;
}

export function StagePicker({ value, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <Stack gap="sm">
      <Text variant="label" colour="muted">
        {t('details.stage')}
      </Text>
      <Row
        gap="sm"
        role="radiogroup"
        aria-label={t('details.stage')}
        style={layout.wrap}
      >
        {STAGES.map(stage => (
          <Chip
            key={stage}
            label={t(`stage.${stage}`)}
            chosen={stage === value}
            onPress={() => onChange(stage)}
          />
        ))}
      </Row>
    </Stack>
  );
}
