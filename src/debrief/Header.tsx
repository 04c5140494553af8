import { useTranslation } from 'react-i18next';
import { AudioPlayer } from '../../components/AudioPlayer';
import { Card, Stack } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Pill } from '../../components/Pill';
import { Heading, Text } from '../../components/Text';
import { formatRound } from '../../i18n/format';
import type { Entry } from '../../services/history/entry';

export function Header({ entry }: { entry: Entry }) {
  const { t } = useTranslation();
  const skipped = entry.debrief?.skippedParts ?? 0;
  return (
    <Card>
      <Stack gap="xs">
        <Heading variant="title">{entry.company}</Heading>
        <Text variant="control">{entry.roleTitle}</Text>
        <Text variant="helper" colour="muted">
          {formatRound(entry)}
          {entry.interviewerName && ` · ${entry.interviewerName}`}
        </Text>
      </Stack>
      {entry.email?.status === 'sent' && (
        <Pill tone="success" label={t('email.isSent')} />
      )}
      <AudioPlayer entry={entry} />
      <Notice
        tone="warning"
        text={skipped > 0 && t('debrief.skipped', { count: skipped })}
      />
    </Card>
  );
}
