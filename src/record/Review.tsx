import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Appear } from '../../components/Appear';
import { AudioPlayer } from '../../components/AudioPlayer';
import { Button } from '../../components/Button';
import { IconBadge } from '../../components/Icon';
import { CheckIcon, ClockIcon, SummaryIcon } from '../../components/icons';
import { Card, layout, Row, Stack } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TAKE } from '../../domain/limits';
import { useAction } from '../../hooks/useAction';
import { useObservable } from '../../hooks/useObservable';
import type { Entry } from '../../services/history/entry';
import type { Recording } from '../../services/recording/recording';
import { Timer } from './Timer';
import { useSingleTap } from './useSingleTap';

interface Props {
  entry: Entry;
  recording: Recording;
  onAnalyse(): Promise<void>;
  onClose(): void;
}

export function Review({ entry, recording, onAnalyse, onClose }: Props) {
  const { t } = useTranslation();
  const { elapsedMs, hitch } = useObservable(recording);
  const isTall = useWindowDimensions().height > 640;
  const isTooShort = elapsedMs < TAKE.minMs;
  const [refusals, setRefusals] = useState(0);
  const analyse = useAction(() =>
    isTooShort ? setRefusals(refusals + 1) : onAnalyse(),
  );
  const startOver = useAction(recording.startOver);
  // Analyse appears where Stop was, and it costs a credit.
  const analyseTap = useSingleTap(analyse.run, { justTapped: true });

  return (
    <Screen
      bar={{
        title: t('review.title'),
        subtitle: `${entry.company} · ${entry.roleTitle}`,
        onClose,
      }}
      footer={
        <>
          <Notice tone="danger" text={analyse.problem ?? startOver.problem} />
          <Text variant="helper" colour="muted" centred>
            {t('review.consent')}
          </Text>
          <Button
            glyph={SummaryIcon}
            label={t('review.analyse')}
            busy={analyse.busy}
            {...analyseTap}
          />
        </>
      }
    >
      <Stack style={[layout.grow, layout.centre]}>
        {isTall && (
          <IconBadge
            glyph={isTooShort ? ClockIcon : CheckIcon}
            tone={isTooShort ? 'warning' : 'success'}
            size={104}
          />
        )}
        <Timer elapsedMs={elapsedMs} caption={t('review.saved')} />
      </Stack>
      <Notice
        tone="danger"
        text={hitch === 'notSaved' && t('record.hitch.notSaved')}
      />
      {isTooShort && (
        <Appear key={refusals}>
          <Notice
            tone={refusals > 0 ? 'danger' : 'warning'}
            text={t('review.tooShort')}
          />
        </Appear>
      )}
      {elapsedMs > 0 && (
        <Card>
          <AudioPlayer entry={entry} />
        </Card>
      )}
      <Row gap="sm" style={layout.wrap}>
        <Button
          look="secondary"
          label={t('review.startOver')}
          onPress={startOver.run}
          style={layout.grow}
        />
        {!recording.isFull() && (
          <Button
            look="secondary"
            label={t('review.keepRecording')}
            onPress={recording.resume}
            style={layout.grow}
          />
        )}
      </Row>
    </Screen>
  );
}
