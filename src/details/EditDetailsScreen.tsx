import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/contexts';
import { useEntry } from '../../hooks/useAccountData';
import type { ScreenProps } from '../../navigation/routes';
import { detailsOf } from '../../services/history/entry';
import { GoneScreen } from '../debrief/GoneScreen';
import { DetailsForm } from './DetailsForm';

export function EditDetailsScreen({
  navigation,
  route,
}: ScreenProps<'EditDetails'>) {
  const { t } = useTranslation();
  const { debriefs } = useAccount();
  const entry = useEntry(route.params.id);
  if (!entry) {
    return <GoneScreen />;
  }
  return (
    <DetailsForm
      title={t('details.editTitle')}
      initial={detailsOf(entry)}
      action={{ label: t('details.save') }}
      save={details => debriefs.editDetails(entry, details)}
      onSaved={navigation.goBack}
    />
  );
}
