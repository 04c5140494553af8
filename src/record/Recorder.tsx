import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Confirm } from '../../components/Confirm';
import { EmptyState } from '../../components/EmptyState';
import { MicIcon, MicOffIcon, PauseIcon } from '../../components/icons';
import { layout, Stack } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useServices } from '../../hooks/contexts';
import { useObservable } from '../../hooks/useObservable';
import type { Entry } from '../../services/history/entry';
import {
  FINAL_STRETCH_FROM_MS,
  type Recording,
  type RecordingState,
} from '../../services/recording/recording';
import { Controls } from './Controls';
import { Cue } from './Cue';
import { Orb } from './Orb';
import { Timer } from './Timer';

function captionFor({ phase, elapsedMs }: RecordingState) {
  if (phase === 'recording') {
    return elapsedMs >= FINAL_STRETCH_FROM_MS ? 'finalStretch' : phase;
  }
  if (phase === 'starting') {
    return phase;
  }
  return elapsedMs > 0 ? 'paused' : 'ready';
}

interface Props {
  entry: Entry;
  recording: Recording;
  onClose(): void;
}

export function Recorder({ entry, recording, onClose }: Props) {
  const { t } = useTranslation();
  const { microphone } = useServices().device;
  const state = useObservable(recording);
  const [isDroppingRetake, setDroppingRetake] = useState(false);
  const bar = { title: entry.company, subtitle: entry.roleTitle, onClose };
  const { hitch } = state;

  if (hitch === 'denied') {
    return (
      <Screen bar={bar}>
        <EmptyState
          glyph={MicOffIcon}
          tone="warning"
          title={t('record.denied.title')}
          body={t('record.denied.body')}
          action={{
            label: t('record.denied.action'),
            onPress: microphone.openSettings,
          }}
        />
      </Screen>
    );
  }

  function discard() {
    if (entry.take?.earlierParts.length) {
      void recording.pause();
      setDroppingRetake(true);
    } else {
      onClose();
    }
  }

  const caption = captionFor(state);
  const isEnding = caption === 'finalStretch';
  const warning = hitch
    ? t(`record.hitch.${hitch}`)
    : state.isQuiet && t('record.quiet');

  return (
    <Screen
      bar={bar}
      footer={
        <Controls state={state} recording={recording} onDiscard={discard} />
      }
    >
      <Stack style={[layout.grow, layout.centre]}>
        <Orb
          {...state}
          glyph={caption === 'paused' ? PauseIcon : MicIcon}
          isEnding={isEnding}
        />
        <Timer
          elapsedMs={state.elapsedMs}
          caption={t(`record.${caption}`)}
          isEnding={isEnding}
        />
      </Stack>
      <Cue elapsedMs={state.elapsedMs}>
        {warning && <Notice tone="warning" text={warning} />}
      </Cue>
      {isDroppingRetake && (
        <Confirm
          title={t('record.retake.title')}
          body={t('record.retake.body')}
          confirmLabel={t('discard')}
          onConfirm={recording.restoreEarlier}
          onCancel={() => setDroppingRetake(false)}
        />
      )}
    </Screen>
  );
}
