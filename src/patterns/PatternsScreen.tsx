import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LockIcon, PatternsIcon, RefreshIcon } from '../../components/icons';
import { layout, Row } from '../../components/Layout';
import { NoDebriefs } from '../../components/NoDebriefs';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { PATTERNS } from '../../domain/limits';
import { useAccount } from '../../hooks/contexts';
import { useEntries, useSyncState } from '../../hooks/useAccountData';
import { useAction } from '../../hooks/useAction';
import { useObservable } from '../../hooks/useObservable';
import { useStartDebrief } from '../../hooks/useStartDebrief';
import { Report } from './Report';

function Locked({ missing }: { missing: number }) {
  const { t } = useTranslation();
  const start = useStartDebrief();
  // Until the history has arrived, the number that is missing is not known.
  return useSyncState() === 'complete' ? (
    <EmptyState
      glyph={LockIcon}
      title={t('patterns.locked', { count: missing })}
      body={t('patterns.lockedBody')}
      action={{ label: t('startDebrief'), onPress: start }}
    />
  ) : (
    <NoDebriefs />
  );
}

function Unlocked() {
  const { t } = useTranslation();
  const { patterns, refreshPatterns } = useAccount();
  const report = useObservable(patterns);
  const refresh = useAction(refreshPatterns);
  return (
    <>
      <Row>
        <Text variant="label" colour="muted" style={layout.fill}>
          {report && t('patterns.basedOn', { count: report.basedOnCount })}
        </Text>
        <Button
          look="quiet"
          glyph={RefreshIcon}
          label={t('patterns.refresh')}
          busy={refresh.busy}
          onPress={refresh.run}
        />
      </Row>
      <Notice tone="danger" text={refresh.problem} />
      {report ? (
        <Report report={report} />
      ) : (
        <EmptyState glyph={PatternsIcon} body={t('patterns.pending')} />
      )}
    </>
  );
}

export function PatternsScreen() {
  const { t } = useTranslation();
  const ready = useEntries().filter(entry => entry.status === 'ready');
  const missing = PATTERNS.minDebriefs - ready.length;
  return (
    <Screen bar={{ title: t('tab.Patterns') }}>
      {missing > 0 ? <Locked missing={missing} /> : <Unlocked />}
    </Screen>
  );
}
