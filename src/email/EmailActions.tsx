import { useTranslation } from 'react-i18next';
import { Announced } from '../../components/Announced';
import { Button } from '../../components/Button';
import { SendIcon } from '../../components/icons';
import { layout, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import type { EmailState } from './useEmail';

export function EmailActions(email: EmailState) {
  const { t } = useTranslation();
  const { question, outcome, redraftsLeft } = email;

  if (question) {
    return (
      <>
        <Announced variant="cardTitle" centred>
          {t(`email.${question}.question`)}
        </Announced>
        <Button
          label={t(`email.${question}.yes`)}
          onPress={question === 'sent' ? email.markSent : email.redraft}
        />
        <Button
          look="secondary"
          label={t(`email.${question}.no`)}
          onPress={email.dismiss}
        />
      </>
    );
  }

  return (
    <>
      <Notice tone="danger" text={email.problem} />
      <Notice tone="success" text={outcome && t(`email.${outcome}`)} />
      <Notice
        tone="warning"
        text={email.needsGreeting && t('email.placeholder')}
      />
      <Button
        glyph={SendIcon}
        label={t('email.send')}
        disabled={email.needsGreeting || email.isRedrafting}
        onPress={email.send}
      />
      <Row gap="sm" style={layout.wrap}>
        <Button
          look="secondary"
          label={t('email.copy')}
          onPress={email.copy}
          style={layout.grow}
        />
        <Button
          look="secondary"
          label={t('email.regenerate', { count: redraftsLeft })}
          disabled={redraftsLeft <= 0}
          busy={email.isRedrafting}
          onPress={email.askToRedraft}
          style={layout.grow}
        />
      </Row>
    </>
  );
}
