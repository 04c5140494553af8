import { z } from 'zod';
import type { Analyst, AnalystRequest } from '../../analysis/models';
import { withoutScaffolding } from '../../analysis/modelText';
import { ModelFailure } from '../../analysis/tries';
import { parseJson, post, type Endpoint } from './endpoint';

const choice = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({
    content: z.string().nullish(),
    refusal: z.string().nullish(),
  }),
});
const reply = z.object({ choices: z.tuple([choice], choice) });

// No temperature and no token limit: some servers answer 400 to either.
function chatRequest(model: string, request: AnalystRequest) {
  const schema = { ...z.toJSONSchema(request.shape), $schema: undefined };
  return {
    model,
    messages: [
      { role: 'system', content: request.instructions },
      { role: 'user', content: JSON.stringify(request.material) },
    ],
    response_format: {
      type: 'json_schema',
      json_schema: { name: request.task, strict: true, schema },
    },
  };
}

function answerIn({ message, finish_reason }: z.output<typeof choice>) {
  if (message.refusal || finish_reason === 'content_filter') {
    throw new ModelFailure('a refusal');
  }
  if (finish_reason === 'length') {
    throw new ModelFailure('an answer that was cut off');
  }
  const object = /\{.*\}/s.exec(withoutScaffolding(message.content ?? ''));
  if (!object) {
    throw new ModelFailure('no JSON object');
  }
  return parseJson(object[0]);
}

export function httpAnalyst(endpoint: Endpoint): Analyst {
  return {
    model: endpoint.model,
    async answer(request, signal) {
      const json = JSON.stringify(chatRequest(endpoint.model, request));
      const { choices } = await post(endpoint, {
        path: '/chat/completions',
        body: new Blob([json], { type: 'application/json' }),
        reply,
        signal,
      });
      return answerIn(choices[0]);
    },
  };
}
