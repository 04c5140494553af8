import { useTranslation } from 'react-i18next';
import { Confirm } from '../../components/Confirm';
import { useAccount } from '../../hooks/contexts';
import type { Entry } from '../../services/history/entry';

interface Props {
  entry: Entry;
  onDeleted(): void;
  onCancel(): void;
}

export function ConfirmDeletion({ entry, onDeleted, onCancel }: Props) {
  const { t } = useTranslation();
  const { debriefs } = useAccount();
  const { company, status } = entry;
  return (
    <Confirm
      title={t('deletion.title')}
      body={t(status === 'draft' ? 'deletion.unsent' : 'deletion.body', {
        company,
      })}
      confirmLabel={t('delete')}
      onConfirm={() => debriefs.remove(entry).then(onDeleted)}
      onCancel={onCancel}
    />
  );
}
