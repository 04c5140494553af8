import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Announced } from '../../components/Announced';
import { Button } from '../../components/Button';
import { AlertIcon, MicIcon, RedoIcon } from '../../components/icons';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { isAudioFailure } from '../../domain/status';
import { useAccount } from '../../hooks/contexts';
import { useAction } from '../../hooks/useAction';
import { useOpenEntry } from '../../hooks/useOpenEntry';
import type { Entry } from '../../services/history/entry';

export function Failure({ entry }: { entry: Entry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = useOpenEntry();
  const { debriefs, history } = useAccount();
  const retry = useAction(() => debriefs.analyse(entry));
  const recordAgain = useAction(async () => {
    const begun = history.get().find(({ take }) => take?.replaces === entry.id);
    if (begun) {
      return open(begun);
    }
    const id = await debriefs.recordAgain(entry);
    navigation.navigate('Record', { id, startNow: true });
  });

  // With `trouble`, the server refused the upload itself.
  const { trouble, debrief } = entry;
  const failure = debrief?.errorCode ?? 'server_error';
  const isTheAudio = trouble !== null || isAudioFailure(failure);
  const advice = trouble
    ? t(`refusal.${trouble}`)
    : t(`failure.${failure}.advice`);
  const credit = t(
    debrief?.creditCharged ? 'failure.refunded' : 'failure.notCharged',
  );

  return (
    <Section
      glyph={AlertIcon}
      tone="danger"
      title={trouble ? t('failure.notSent') : t(`failure.${failure}.title`)}
    >
      <Announced variant="small">{`${advice} ${credit}`}</Announced>
      <Notice tone="danger" text={retry.problem ?? recordAgain.problem} />
      {isTheAudio && (
        <Button
          glyph={MicIcon}
          label={t('failure.recordAgain')}
          onPress={recordAgain.run}
        />
      )}
      <Button
        look={isTheAudio ? 'secondary' : 'primary'}
        glyph={RedoIcon}
        label={t('failure.retry')}
        onPress={retry.run}
      />
    </Section>
  );
}
