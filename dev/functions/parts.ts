import { httpAnalyst } from '../../functions/src/adapters/models/httpAnalyst';
import { httpTranscriber } from '../../functions/src/adapters/models/httpTranscriber';
import { smtpMailer } from '../../functions/src/adapters/smtpMailer';
import { MODEL_TIMEOUTS_MS } from '../../functions/src/analysis';
import type { Models, Transcriber } from '../../functions/src/analysis/models';
import type { Parts } from '../../functions/src/parts';
import {
  mailSettings,
  modelSettings,
  optionalSetting,
} from '../../functions/src/settings';
import { pocketSphinx } from '../models/pocketSphinx';
import { ruleBasedAnalyst } from '../models/ruleBasedAnalyst';
import { scriptedTranscriber } from '../models/scriptedTranscriber';
import type { Layout } from '../stack/layout';
import { readControls } from './controls';
import { diskAudioStore } from './diskAudioStore';
import { mailFolder } from './mailFolder';
import { testStore } from './testStore';

const chosenInPanel = (layout: Layout): Transcriber => ({
  transcribe(...args) {
    const { speech, script } = readControls(layout);
    const chosen =
      speech === 'script' ? scriptedTranscriber(() => script) : pocketSphinx;
    return chosen.transcribe(...args);
  },
});

/** Real models where their URL is set, else stand-ins. "Model fails" acts on either. */
function devModels(layout: Layout): Models {
  const analyst = optionalSetting('ANALYST_URL')
    ? httpAnalyst(modelSettings('ANALYST'))
    : ruleBasedAnalyst;
  const transcriber = optionalSetting('TRANSCRIBER_URL')
    ? httpTranscriber(modelSettings('TRANSCRIBER'))
    : chosenInPanel(layout);

  async function unlessFailing<T>(call: () => Promise<T>) {
    if (readControls(layout).modelFails) {
      throw new Error('"Model fails" is switched on in the dev panel.');
    }
    return call();
  }

  return {
    transcriber: {
      transcribe: (...args) =>
        unlessFailing(() => transcriber.transcribe(...args)),
    },
    analyst: {
      model: analyst.model,
      answer: (...args) => unlessFailing(() => analyst.answer(...args)),
    },
    timeoutsMs: MODEL_TIMEOUTS_MS,
  };
}

export function devParts(layout: Layout): Parts {
  const store = testStore(layout);
  return {
    models: devModels(layout),
    audio: diskAudioStore(layout),
    mailer: optionalSetting('SMTP_URL')
      ? smtpMailer(mailSettings())
      : mailFolder(layout),
    stores: { apple: store, google: store },
  };
}
