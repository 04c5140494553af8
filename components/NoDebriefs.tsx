import { useTranslation } from 'react-i18next';
import { useAccount } from '../hooks/contexts';
import { useSyncState } from '../hooks/useAccountData';
import { EmptyState, Loading } from './EmptyState';
import { AlertIcon, MicIcon, OfflineIcon } from './icons';

/** Says why there are no debriefs to show. "None yet" is said only when it is known. */
export function NoDebriefs({ onStart }: { onStart?(): void }) {
  const { t } = useTranslation();
  const { wake } = useAccount();
  const sync = useSyncState();

  if (sync === 'loading') {
    return <Loading label={t('sync.loading')} />;
  }
  if (sync === 'complete') {
    const action = onStart && { label: t('startDebrief'), onPress: onStart };
    return (
      <EmptyState glyph={MicIcon} body={t('sync.empty')} action={action} />
    );
  }
  return (
    <EmptyState
      glyph={sync === 'offline' ? OfflineIcon : AlertIcon}
      tone={sync === 'offline' ? 'warning' : 'danger'}
      title={t(`sync.${sync}.title`)}
      body={t(`sync.${sync}.body`)}
      action={{ label: t('tryAgain'), onPress: wake }}
    />
  );
}
