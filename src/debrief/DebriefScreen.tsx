import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Loading } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { DeleteIcon, EditIcon, MailIcon } from '../../components/icons';
import { Screen } from '../../components/Screen';
import { useEntry } from '../../hooks/useAccountData';
import type { ScreenProps } from '../../navigation/routes';
import type { Entry } from '../../services/history/entry';
import { EmailSheet } from '../email/EmailSheet';
import { ConfirmDeletion } from './ConfirmDeletion';
import { Failure } from './Failure';
import { Feedback } from './Feedback';
import { GoneScreen } from './GoneScreen';
import { Header } from './Header';
import { Notes } from './Notes';
import { Progress } from './Progress';
import { Rounds } from './Rounds';
import { Transcript, type ShownQuote } from './Transcript';

function Outcome({
  entry,
  onQuote,
}: {
  entry: Entry;
  onQuote(quote: ShownQuote): void;
}) {
  const { t } = useTranslation();
  if (entry.status === 'failed') {
    return <Failure entry={entry} />;
  }
  if (entry.analysis) {
    return (
      <Feedback entry={entry} analysis={entry.analysis} onQuote={onQuote} />
    );
  }
  return entry.status === 'ready' ? (
    <Loading label={t('debrief.opening')} />
  ) : (
    <Progress entry={entry} />
  );
}

export function DebriefScreen({ navigation, route }: ScreenProps<'Debrief'>) {
  const { id } = route.params;
  const { t } = useTranslation();
  const entry = useEntry(id);
  const [sheet, setSheet] = useState<'email' | 'deletion' | null>(null);
  const [quote, setQuote] = useState<ShownQuote | null>(null);
  if (!entry) {
    return <GoneScreen />;
  }
  const { email, analysis, debrief } = entry;
  const transcript = analysis?.transcript ?? debrief?.transcript;
  const closeSheet = () => setSheet(null);
  const edit = () => navigation.navigate('EditDetails', { id });

  return (
    <Screen
      bar={{
        title: t('debrief.title'),
        onBack: navigation.goBack,
        action: (
          <IconButton
            glyph={EditIcon}
            label={t('debrief.edit')}
            onPress={edit}
          />
        ),
      }}
      footer={
        email && (
          <Button
            glyph={MailIcon}
            label={t('email.title')}
            onPress={() => setSheet('email')}
          />
        )
      }
    >
      <Header entry={entry} />
      <Outcome entry={entry} onQuote={setQuote} />
      {transcript ? <Transcript text={transcript} quote={quote} /> : null}
      <Notes entry={entry} />
      {analysis && <Rounds entry={entry} />}
      <Button
        look="danger"
        glyph={DeleteIcon}
        label={t('debrief.delete')}
        onPress={() => setSheet('deletion')}
      />
      {sheet === 'email' && email && (
        <EmailSheet entry={entry} email={email} onClose={closeSheet} />
      )}
      {sheet === 'deletion' && (
        <ConfirmDeletion
          entry={entry}
          onDeleted={navigation.goBack}
          onCancel={closeSheet}
        />
      )}
    </Screen>
  );
}
