import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { Pill } from '../../components/Pill';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import type { FollowUpEmail } from '../../domain/documents';
import type { Entry } from '../../services/history/entry';
import { EmailActions } from './EmailActions';
import { SignaturePrompt } from './SignaturePrompt';
import { useEmail } from './useEmail';

interface Props {
  entry: Entry;
  email: FollowUpEmail;
  onClose(): void;
}

export function EmailSheet({ entry, email, onClose }: Props) {
  const { t } = useTranslation();
  const state = useEmail(entry, email);
  const isTyping = useKeyboardState(keyboard => keyboard.isVisible);
  const address = entry.interviewerEmail;
  // Above a keyboard, all the actions would leave a small phone no room for the text.
  const footer = isTyping ? (
    <Button
      look="secondary"
      label={t('email.done')}
      onPress={Keyboard.dismiss}
    />
  ) : (
    <EmailActions {...state} />
  );

  return (
    <Sheet title={t('email.title')} onClose={onClose} footer={footer}>
      {email.status === 'sent' && (
        <Pill tone="success" label={t('email.isSent')} />
      )}
      <Text variant="label" colour="muted" selectable>
        {address ? t('email.to', { address }) : t('email.noRecipient')}
      </Text>
      {state.needsSignature && <SignaturePrompt onSign={state.sign} />}
      <Field
        {...state.subject}
        label={t('email.subject')}
        readOnly={state.isRedrafting}
      />
      <Field
        {...state.body}
        multiline
        label={t('email.body')}
        readOnly={state.isRedrafting}
        style={styles.body}
      />
      {email.status === 'draft' && (
        <Button
          look="quiet"
          label={t('email.markSent')}
          onPress={state.markSent}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ body: { minHeight: 160 } });
