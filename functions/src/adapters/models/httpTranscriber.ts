import { z } from 'zod';
import { AUDIO } from '../../../../domain/limits';
import type { Transcriber } from '../../analysis/models';
import { post, type Endpoint } from './endpoint';

const reply = z.object({ text: z.string() });

export function httpTranscriber(endpoint: Endpoint): Transcriber {
  return {
    async transcribe({ audio, hints }, signal) {
      const body = new FormData();
      const file = new Blob([audio], { type: AUDIO.mimeType });
      // Servers tell the format from the file's name.
      body.set('file', file, 'debrief.m4a');
      body.set('model', endpoint.model);
      body.set('response_format', 'json');
      body.set('prompt', hints.join(', '));

      const path = '/audio/transcriptions';
      const { text } = await post(endpoint, { path, body, reply, signal });
      return text;
    },
  };
}
