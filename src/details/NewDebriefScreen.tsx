import { useTranslation } from 'react-i18next';
import { MicIcon } from '../../components/icons';
import { STAGES, type Stage } from '../../domain/inputs';
import { useAccount } from '../../hooks/contexts';
import { useEntry } from '../../hooks/useAccountData';
import { today } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routes';
import { DetailsForm } from './DetailsForm';

const stageAfter = (stage: Stage) => STAGES[STAGES.indexOf(stage) + 1] ?? stage;

export function NewDebriefScreen({
  navigation,
  route,
}: ScreenProps<'NewDebrief'>) {
  const { t } = useTranslation();
  const { takes } = useAccount();
  const lastRound = useEntry(route.params.afterRound);
  return (
    <DetailsForm
      title={t('details.newTitle')}
      initial={{
        company: lastRound?.company ?? '',
        roleTitle: lastRound?.roleTitle ?? '',
        interviewerName: '',
        interviewerEmail: '',
        interviewDate: today(),
        stage: lastRound ? stageAfter(lastRound.stage) : 'screening',
      }}
      action={{ label: t('details.start'), glyph: MicIcon }}
      save={takes.create}
      onSaved={id => navigation.replace('Record', { id, startNow: true })}
    />
  );
}
