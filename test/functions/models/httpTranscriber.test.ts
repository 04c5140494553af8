import { hear } from '../../../functions/src/analysis';
import { details } from '../../unit/analysis/fixtures';
import { overHttp } from './overHttp';

const audio = Buffer.from([9, 0, 255, 13, 10, 9]).subarray(1, 5);

test('posts the audio as an m4a file, with the typed names as hints', async () => {
  const transcript = ' Olá, 森川さん.\n';
  const { server, models } = await overHttp({ transcript });
  expect(await hear(models, audio, details)).toBe(transcript);

  const [{ headers, body }] = server.requests;
  const { file, ...fields } = body;
  expect(headers.authorization).toBe('Bearer key-1');
  expect(fields).toEqual({
    model: 'ears',
    response_format: 'json',
    prompt: 'Mothlight Studio, Product Designer, Sam Ortiz',
  });
  expect([file.name, file.type]).toEqual(['debrief.m4a', 'audio/mp4']);
  expect(Buffer.from(await file.arrayBuffer())).toEqual(audio);
});

test('silence is an answer, not a fault', async () => {
  const { server, models } = await overHttp();
  expect(await hear(models, audio, details)).toBe('');
  expect(server.requests).toHaveLength(1);
});

test.each([
  [{ status: 500, text: 'failed to decode' }, 'HTTP 500'],
  [{ status: 200, text: '<html>Sign in</html>' }, 'not JSON'],
  [{ status: 200, text: '{"error":"no model"}' }, 'does not fit'],
  ['disconnect', 'a failed connection (UND_ERR_SOCKET)'],
  ['hang', 'no answer within 1000 ms'],
])('%j twice is a failure, and a later try works', async (reply, fault) => {
  const { server, models } = await overHttp({
    transcript: 'Heard.',
    timeoutsMs: { transcription: 1000 },
  });
  server.replyWith('transcription', reply, reply);
  await expect(hear(models, audio, details)).rejects.toThrow(fault);
  expect(await hear(models, audio, details)).toBe('Heard.');
});

test('a hung request holds up no other', async () => {
  const { server, models } = await overHttp({
    timeoutsMs: { transcription: 1500 },
  });
  server.replyWith(
    'transcription',
    'hang',
    { answer: 'other' },
    { answer: 'retried' },
  );
  const both = [hear(models, audio, details), hear(models, audio, details)];
  expect(await Promise.race(both)).toBe('other');
  expect(server.requests).toHaveLength(2);
  expect(await Promise.all(both)).toContain('retried');
});
