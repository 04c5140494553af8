import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { ClockIcon, CreditsIcon, OfflineIcon } from '../../components/icons';
import { Card } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { useAccount } from '../../hooks/contexts';
import { useAction } from '../../hooks/useAction';
import type { Entry } from '../../services/history/entry';
import { Steps } from './Steps';

/** A debrief on its way: what is happening to it, or what it waits for. */
export function Progress({ entry }: { entry: Entry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { debriefs } = useAccount();
  const send = useAction(() => debriefs.analyse(entry));
  const { status, trouble } = entry;

  function content() {
    switch (status) {
      case 'queued':
        return trouble && trouble !== 'unreachable' ? (
          <EmptyState
            glyph={ClockIcon}
            tone="warning"
            title={t('progress.retrying')}
            body={t(`refusal.${trouble}`)}
          />
        ) : (
          <EmptyState
            glyph={OfflineIcon}
            tone="warning"
            title={t('progress.queued')}
            body={t('progress.safe')}
          />
        );
      case 'waitingForCredit':
        return (
          <EmptyState
            glyph={CreditsIcon}
            tone="warning"
            title={t('status.waitingForCredit')}
            body={t('progress.needsCredit')}
            action={{
              label: t('buyCredits'),
              onPress: () => navigation.navigate('BuyCredits'),
            }}
          />
        );
      case 'onOtherPhone':
        return (
          <EmptyState
            glyph={ClockIcon}
            tone="warning"
            title={t('status.onOtherPhone')}
            body={t('progress.onOtherPhone')}
            action={
              entry.debrief?.audioPath
                ? { label: t('progress.analyseHere'), onPress: send.run }
                : undefined
            }
          />
        );
      default:
        return <Steps status={status} />;
    }
  }

  return (
    <Card>
      {content()}
      <Notice tone="danger" text={send.problem} />
    </Card>
  );
}
