import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../hooks/useAction';
import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  title: string;
  body: string;
  confirmLabel: string;
  onConfirm(): unknown;
  onCancel(): void;
  /** A gentler way out, shown first. */
  alternative?: ReactNode;
}

/** Asks before something that cannot be undone, and shows it if that fails. */
export function Confirm({
  title,
  body,
  confirmLabel,
  onConfirm,
  onCancel,
  alternative,
}: Props) {
  const { t } = useTranslation();
  const confirm = useAction(onConfirm);
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={
        <>
          <Notice tone="danger" text={confirm.problem} />
          {alternative}
          <Button
            look="danger"
            label={confirmLabel}
            busy={confirm.busy}
            onPress={confirm.run}
          />
          <Button look="quiet" label={t('cancel')} onPress={onCancel} />
        </>
      }
    >
      <Text colour="muted">{body}</Text>
    </Sheet>
  );
}
