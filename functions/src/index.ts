import { getStorage } from 'firebase-admin/storage';
import { setGlobalOptions } from 'firebase-functions/options';
import { GoogleAuth } from 'google-auth-library';
import { appStore } from './adapters/appStore';
import { bucketAudioStore } from './adapters/bucketAudioStore';
import { httpAnalyst } from './adapters/models/httpAnalyst';
import { httpTranscriber } from './adapters/models/httpTranscriber';
import { PLAY_SCOPE, playStore } from './adapters/playStore';
import { smtpMailer } from './adapters/smtpMailer';
import { MODEL_TIMEOUTS_MS } from './analysis';
import { createFunctions } from './createFunctions';
import type { Parts } from './parts';
import {
  mailSettings,
  modelSettings,
  optionalSetting,
  SECRETS,
  setting,
} from './settings';

function configuredStores() {
  const stores: Parts['stores'] = {};
  const bundleId = optionalSetting('APPLE_BUNDLE_ID');
  if (bundleId) {
    stores.apple = appStore({
      bundleId,
      issuerId: setting('APPLE_ISSUER_ID'),
      keyId: setting('APPLE_KEY_ID'),
      privateKey: setting('APPLE_PRIVATE_KEY'),
    });
  }
  const packageName = optionalSetting('PLAY_PACKAGE_NAME');
  if (packageName) {
    const auth = new GoogleAuth({ scopes: PLAY_SCOPE });
    stores.google = playStore({ packageName, auth });
  }
  return stores;
}

// An export holds a whole account in memory.
setGlobalOptions({ secrets: [...SECRETS], memory: '1GiB' });

export = createFunctions(app => ({
  models: {
    transcriber: httpTranscriber(modelSettings('TRANSCRIBER')),
    analyst: httpAnalyst(modelSettings('ANALYST')),
    timeoutsMs: MODEL_TIMEOUTS_MS,
  },
  audio: bucketAudioStore(getStorage(app).bucket()),
  mailer: smtpMailer(mailSettings()),
  stores: configuredStores(),
}));
