import { useTranslation } from 'react-i18next';
import { Announced } from '../../components/Announced';
import {
  MomentsIcon,
  StrengthIcon,
  SummaryIcon,
  WeakSpotIcon,
} from '../../components/icons';
import { layout, Row } from '../../components/Layout';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import type { Analysis } from '../../domain/documents';
import type { Entry } from '../../services/history/entry';
import { FollowUps } from './FollowUps';
import { Points } from './Points';
import type { ShownQuote } from './Transcript';

interface Props {
  entry: Entry;
  analysis: Analysis;
  onQuote(quote: ShownQuote): void;
}

export function Feedback({ entry, analysis, onQuote }: Props) {
  const { t } = useTranslation();
  const { summary, keyMoments, strengths, weakSpots, followUps } = analysis;
  return (
    <>
      <Section glyph={SummaryIcon} title={t('debrief.summary')}>
        <Announced selectable>{summary}</Announced>
      </Section>
      {keyMoments.length > 0 && (
        <Section glyph={MomentsIcon} title={t('debrief.keyMoments')}>
          {keyMoments.map((moment, index) => (
            <Row key={index} gap="sm" style={layout.top}>
              <Text variant="small" colour="link" aria-hidden>
                •
              </Text>
              <Text variant="small" selectable style={layout.fill}>
                {moment}
              </Text>
            </Row>
          ))}
        </Section>
      )}
      <Section
        glyph={WeakSpotIcon}
        tone="warning"
        title={t('debrief.weakSpots')}
      >
        <Points
          points={weakSpots}
          tone="warning"
          ifNone={t('debrief.noWeakSpots')}
          onQuote={onQuote}
        />
      </Section>
      <Section
        glyph={StrengthIcon}
        tone="success"
        title={t('debrief.strengths')}
      >
        <Points
          points={strengths}
          tone="success"
          ifNone={t('debrief.noStrengths')}
          onQuote={onQuote}
        />
      </Section>
      {followUps.length > 0 && (
        <FollowUps entry={entry} followUps={followUps} />
      )}
    </>
  );
}
