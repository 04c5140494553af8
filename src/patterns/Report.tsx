import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import {
  PatternsIcon,
  StrengthIcon,
  SummaryIcon,
  WeakSpotIcon,
} from '../../components/icons';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import type { PatternReport } from '../../domain/documents';
import { ThemeChart } from './ThemeChart';

const CHARTS = [
  { side: 'weakThemes', glyph: WeakSpotIcon, tone: 'warning' },
  { side: 'strengthThemes', glyph: StrengthIcon, tone: 'success' },
] as const;

export function Report({ report }: { report: PatternReport }) {
  const { t } = useTranslation();
  const count = report.basedOnCount;

  if (CHARTS.every(({ side }) => report[side].length === 0)) {
    return (
      <EmptyState
        glyph={PatternsIcon}
        title={t('patterns.none.title')}
        body={t('patterns.none.body', { count })}
      />
    );
  }

  return (
    <>
      <Section glyph={SummaryIcon} title={t('patterns.summary')}>
        <Text selectable>{report.narrative || t('patterns.noSummary')}</Text>
      </Section>
      {CHARTS.map(({ side, glyph, tone }) => (
        <Section
          key={side}
          glyph={glyph}
          tone={tone}
          title={t(`patterns.${side}.title`)}
        >
          {report[side].length > 0 ? (
            <ThemeChart counts={report[side]} total={count} tone={tone} />
          ) : (
            <Text variant="small" colour="muted">
              {t(`patterns.${side}.none`)}
            </Text>
          )}
        </Section>
      ))}
    </>
  );
}
