import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Confirm } from '../../components/Confirm';
import { Icon, IconBadge, type Glyph } from '../../components/Icon';
import {
  DeleteIcon,
  ExportIcon,
  ForwardIcon,
  SignOutIcon,
} from '../../components/icons';
import { Card, Divider, layout, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Spinner } from '../../components/Spinner';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useAccount, useSession } from '../../hooks/contexts';
import { useProfile } from '../../hooks/useAccountData';
import { useAction } from '../../hooks/useAction';

interface RowProps {
  glyph: Glyph;
  label: string;
  tone?: 'danger';
  busy?: boolean;
  onPress(): void;
}

const ActionRow = ({ glyph, label, tone, busy, onPress }: RowProps) => (
  <Tappable aria-busy={busy} onPress={() => onPress()}>
    <Row>
      <IconBadge glyph={glyph} tone={tone} />
      <Text variant="control" colour={tone} style={layout.fill}>
        {label}
      </Text>
      {busy ? <Spinner /> : <Icon glyph={ForwardIcon} colour="muted" />}
    </Row>
  </Tappable>
);

export function AccountActions() {
  const { t } = useTranslation();
  const session = useSession();
  const { email, exportData, hasUnsent } = useAccount();
  const credits = useProfile()?.credits ?? 0;
  const [sheet, setSheet] = useState<'unsent' | 'closing' | null>(null);
  const [isExported, setExported] = useState(false);
  const closeSheet = () => setSheet(null);

  const exporting = useAction(async () => {
    setExported(false);
    await exportData();
    setExported(true);
  });
  const signOut = useAction(() =>
    hasUnsent() ? setSheet('unsent') : session.signOut(),
  );

  return (
    <Card gap="sm">
      <ActionRow
        glyph={ExportIcon}
        label={t('account.export')}
        busy={exporting.busy}
        onPress={exporting.run}
      />
      <Notice
        tone="success"
        text={isExported && t('account.exported', { email })}
      />
      <Notice tone="danger" text={exporting.problem} />
      <Divider />
      <ActionRow
        glyph={SignOutIcon}
        label={t('account.signOut')}
        onPress={signOut.run}
      />
      <Notice tone="danger" text={signOut.problem} />
      <Divider />
      <ActionRow
        glyph={DeleteIcon}
        tone="danger"
        label={t('account.delete')}
        onPress={() => setSheet('closing')}
      />
      {sheet === 'unsent' && (
        <Confirm
          title={t('account.unsent.title')}
          body={t('account.unsent.body')}
          confirmLabel={t('account.signOut')}
          onConfirm={session.signOut}
          onCancel={closeSheet}
        />
      )}
      {sheet === 'closing' && (
        <Confirm
          title={t('account.closing.title')}
          body={t('account.closing.body', { count: credits })}
          confirmLabel={t('account.delete')}
          onConfirm={session.deleteAccount}
          onCancel={closeSheet}
        />
      )}
    </Card>
  );
}
