import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { DeleteIcon } from '../../components/icons';
import { Screen } from '../../components/Screen';

/** For a debrief that another phone deletes while it is open here. */
export function GoneScreen() {
  const { t } = useTranslation();
  const { goBack } = useNavigation();
  return (
    <Screen bar={{ title: t('debrief.title'), onBack: goBack }}>
      <EmptyState
        glyph={DeleteIcon}
        title={t('debrief.gone.title')}
        body={t('debrief.gone.body')}
      />
    </Screen>
  );
}
