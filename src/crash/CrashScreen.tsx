import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { AlertIcon } from '../../components/icons';
import { Screen } from '../../components/Screen';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        glyph={AlertIcon}
        tone="danger"
        title={t('crash.title')}
        body={t('crash.body')}
        action={{ label: t('tryAgain'), onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}
