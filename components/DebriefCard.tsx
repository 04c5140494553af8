import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatRound } from '../i18n/format';
import type { Entry, EntryStatus } from '../services/history/entry';
import { snippetOf } from '../services/history/search';
import type { Tone } from '../styles/palette';
import { space } from '../styles/tokens';
import { Highlighted } from './Highlighted';
import { Card } from './Layout';
import { Pill } from './Pill';
import { Text } from './Text';

type Attention = Exclude<EntryStatus, 'ready'> | 'unthanked';

const TONES: Record<Attention, Tone> = {
  draft: 'warning',
  queued: 'warning',
  waitingForCredit: 'warning',
  onOtherPhone: 'warning',
  uploading: 'info',
  transcribing: 'info',
  analysing: 'info',
  failed: 'danger',
  unthanked: 'warning',
};

function attentionFor({ status, email }: Entry): Attention | null {
  if (status !== 'ready') {
    return status;
  }
  return email?.status === 'draft' ? 'unthanked' : null;
}

interface Props {
  entry: Entry;
  terms?: readonly string[];
}

export function DebriefCard({ entry, terms = [] }: Props) {
  const { t } = useTranslation();
  const attention = attentionFor(entry);
  const snippet = snippetOf(entry, terms);
  return (
    <Card gap="xs">
      <Text variant="cardTitle" numberOfLines={2}>
        <Highlighted text={entry.company} terms={terms} />
      </Text>
      <Text variant="label" numberOfLines={2}>
        <Highlighted text={entry.roleTitle} terms={terms} />
      </Text>
      <Text variant="helper" colour="muted" numberOfLines={2}>
        {formatRound(entry)}
        {entry.interviewerName && ' · '}
        <Highlighted text={entry.interviewerName ?? ''} terms={terms} />
      </Text>
      {snippet && (
        <Text variant="helper" numberOfLines={2}>
          <Highlighted text={snippet} terms={terms} />
        </Text>
      )}
      {attention && (
        <View style={styles.attention}>
          <Pill label={t(`status.${attention}`)} tone={TONES[attention]} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ attention: { marginTop: space.xs } });
