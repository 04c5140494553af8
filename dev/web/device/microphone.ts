import { observable } from '../../../services/observable';
import type { Microphone } from '../../../services/platform';

/** A page cannot open the browser's settings, so the panel says where they are. */
export const wantsSettings = observable(false);

// Untreated, like a phone's recorder: noise suppression turns pauses into digital silence.
export const openMicrophone = () =>
  navigator.mediaDevices.getUserMedia({
    audio: {
      echoCancellation: false,
      noiseSuppression: false,
      autoGainControl: false,
    },
  });

export const closeMicrophone = (stream: MediaStream) =>
  stream.getTracks().forEach(track => track.stop());

async function isAllowed() {
  const { state } = await navigator.permissions.query({ name: 'microphone' });
  return state === 'granted';
}

export const microphone: Microphone = {
  isAllowed,
  request: async () =>
    (await isAllowed()) ||
    openMicrophone()
      .then(closeMicrophone)
      .then(
        () => true,
        () => false,
      ),
  openSettings: async () => wantsSettings.set(true),
};
