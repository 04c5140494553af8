export { assembleEmail } from './assembleEmail';
export { draftEmail } from './draftEmail';
export { analyse } from './feedback';
export { summarisePatterns } from './patternSummary';
export { hasEnoughSpeech, hear } from './speech';
export { pickTalkingPoints } from './talkingPoints';
export { MODEL_TIMEOUTS_MS } from './tries';
