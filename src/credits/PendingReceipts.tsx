import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { remedyFor } from '../../domain/refusals';
import { useAccount } from '../../hooks/contexts';
import { useObservable } from '../../hooks/useObservable';

/** Payments that have not become credits yet. */
export function PendingReceipts() {
  const { t } = useTranslation();
  return useObservable(useAccount().outbox)
    .filter(item => item.job.kind === 'receipt')
    .map(({ number, trouble }) =>
      trouble && remedyFor(trouble) !== 'again' ? (
        <Notice key={number} tone="warning" text={t(`refusal.${trouble}`)} />
      ) : (
        <Notice
          key={number}
          tone="info"
          text={t(trouble ? 'shop.queued' : 'shop.confirming')}
        />
      ),
    );
}
