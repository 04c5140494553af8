import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Field } from '../../components/Field';
import { NotesIcon } from '../../components/icons';
import { Section } from '../../components/Section';
import { MAX_LENGTH } from '../../domain/limits';
import { useAccount } from '../../hooks/contexts';
import { useSavedText } from '../../hooks/useSavedText';
import type { Entry } from '../../services/history/entry';

export function Notes({ entry }: { entry: Entry }) {
  const { t } = useTranslation();
  const { debriefs } = useAccount();
  const notes = useSavedText(entry.notes, MAX_LENGTH.notes, text =>
    debriefs.setNotes(entry, text),
  );
  return (
    <Section glyph={NotesIcon} title={t('debrief.notes')}>
      <Field
        {...notes}
        multiline
        hideLabel
        label={t('debrief.notes')}
        placeholder={t('debrief.notesHint')}
        style={styles.notes}
      />
    </Section>
  );
}

const styles = StyleSheet.create({ notes: { minHeight: 96 } });
