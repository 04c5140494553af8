import { randomUUID } from 'node:crypto';
import { logger } from 'firebase-functions/logger';
import { readCases } from '../../../dev/eval/cases';
import { ruleBasedAnalyst } from '../../../dev/models/ruleBasedAnalyst';
import { scriptedTranscriber } from '../../../dev/models/scriptedTranscriber';
import { connect, disconnect } from '../../../dev/stack/connect';
import { MODEL_TIMEOUTS_MS } from '../../../functions/src/analysis';
import { memoryAudioStore } from './memoryAudioStore';
import { testStack } from './testStack';

export const TRANSCRIPT = readCases()[0].transcript;

/**
 * The server for one Jest file, on the running stack's emulators. It has a project
 * to itself, so that its sweeps and searches meet no other file's data. To change
 * a part for one call, spread it: `{ ...server, mailer }`.
 */
export function testServer(projectId = `demo-${randomUUID().slice(0, 8)}`) {
  const sent = [];
  const parts = {
    models: {
      transcriber: scriptedTranscriber(() => TRANSCRIPT),
      analyst: ruleBasedAnalyst,
      timeoutsMs: MODEL_TIMEOUTS_MS,
    },
    audio: memoryAudioStore(),
    mailer: {
      sent,
      async send(mail) {
        sent.push(mail);
      },
    },
    stores: {},
  };
  const server = connect(testStack.ports, parts, projectId);
  const logError = jest.spyOn(logger, 'error').mockImplementation();
  afterEach(() => logError.mockClear());
  afterAll(() => disconnect(server));

  return {
    ...server,
    ...parts,
    /** What the current test has logged. */
    logs: () => JSON.stringify(logError.mock.calls),
  };
}
