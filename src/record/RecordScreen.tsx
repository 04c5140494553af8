import { CommonActions } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Confirm } from '../../components/Confirm';
import { useAccount, useServices } from '../../hooks/contexts';
import { useEntry } from '../../hooks/useAccountData';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import type { ScreenProps } from '../../navigation/routes';
import { createRecording } from '../../services/recording/recording';
import { yieldToEventLoop } from '../../services/timing';
import { Recorder } from './Recorder';
import { Review } from './Review';

export function RecordScreen({ navigation, route }: ScreenProps<'Record'>) {
  const { id, startNow } = route.params;
  const { t } = useTranslation();
  const { device } = useServices();
  const { takes, debriefs } = useAccount();
  const entry = useEntry(id);
  const guard = useLeaveGuard(true);
  const [recording] = useState(() => createRecording(id, takes, device));
  const isStopped = useSyncExternalStore(
    recording.subscribe,
    () => recording.get().phase === 'stopped',
  );

  useEffect(() => {
    if (startNow) {
      void recording.resume();
    }
    return recording.attach();
  }, [recording, startNow]);

  // Time spent on the question should not come out of the two minutes.
  useEffect(() => {
    if (guard.isAsking) {
      void recording.pause();
    }
  }, [recording, guard.isAsking]);

  if (!entry) {
    return null;
  }
  const view = { entry, recording, onClose: navigation.goBack };

  const analyse = async () => {
    await debriefs.analyse(entry);
    // Mounting Debrief blocks the JS thread. Yielding first lets the request go out.
    await yieldToEventLoop();
    guard.allow();
    // Back then leads to the tabs, past any debrief that this one began from.
    navigation.dispatch(state =>
      CommonActions.reset({
        ...state,
        index: 1,
        routes: [
          ...state.routes.slice(0, 1),
          { key: id, name: 'Debrief', params: { id } },
        ],
      }),
    );
  };

  return (
    <>
      {isStopped ? (
        <Review {...view} onAnalyse={analyse} />
      ) : (
        <Recorder {...view} />
      )}
      {guard.isAsking && (
        <Confirm
          title={t('record.leave.title')}
          body={t('record.leave.body')}
          alternative={
            <Button label={t('record.leave.keep')} onPress={guard.leave} />
          }
          confirmLabel={t('discard')}
          onConfirm={() => recording.discard().then(guard.leave)}
          onCancel={guard.stay}
        />
      )}
    </>
  );
}
