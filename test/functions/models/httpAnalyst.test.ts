import { inspect } from 'node:util';
import {
  analyse,
  draftEmail,
  pickTalkingPoints,
  summarisePatterns,
} from '../../../functions/src/analysis';
import { details, feedback, transcript } from '../../unit/analysis/fixtures';
import { overHttp } from './overHttp';

const json = JSON.stringify(feedback);
const PORTABLE_KEYWORDS = [
  'type',
  'properties',
  'required',
  'additionalProperties',
  'items',
  'enum',
];

const nodesOf = schema => [
  schema,
  ...Object.values(schema.properties ?? {})
    .concat(schema.items ?? [])
    .flatMap(nodesOf),
];

test('every task asks in a form that strict and lax servers both take', async () => {
  const { server, models } = await overHttp();
  await analyse(models, transcript, details);
  const points = await pickTalkingPoints(models, transcript, details);
  await draftEmail(models, { details, ...points });
  await summarisePatterns(models, {
    basedOnCount: 3,
    weakThemes: [],
    strengthThemes: [],
  });

  expect(server.requests.map(request => request.task)).toEqual([
    'analysis',
    'talking_points',
    'email',
    'pattern_summary',
  ]);
  for (const { task, headers, body } of server.requests) {
    expect(headers['content-type']).toBe('application/json');
    expect(headers.authorization).toBeUndefined();
    expect(body).toEqual({
      model: 'coach',
      messages: [
        {
          role: 'system',
          content: expect.not.stringMatching(/Mothlight|checkout/),
        },
        { role: 'user', content: expect.any(String) },
      ],
      response_format: {
        type: 'json_schema',
        json_schema: {
          name: task,
          strict: true,
          schema: expect.objectContaining({ type: 'object' }),
        },
      },
    });

    const nodes = nodesOf(body.response_format.json_schema.schema);
    expect(nodes.filter(node => !node.type)).toEqual([]);
    expect(PORTABLE_KEYWORDS).toEqual(
      expect.arrayContaining(nodes.flatMap(Object.keys)),
    );
    for (const node of nodes.filter(({ type }) => type === 'object')) {
      expect(node.additionalProperties).toBe(false);
      expect(node.required).toEqual(Object.keys(node.properties));
      node.required.forEach(key =>
        expect(body.messages[0].content).toContain(`"${key}":`),
      );
    }
  }
});

test.each([
  ['a code fence', `Here you are:\n\`\`\`json\n${json}\n\`\`\``],
  ['reasoning', `<think>Try {"summary": "Hmm"}?</think>\n${json}`],
  ['reasoning with no opening tag', `Maybe {"a": 1}.</think>${json}`],
])('finds the answer behind %s', async (_, content) => {
  const { server, models } = await overHttp();
  server.replyWith('analysis', { content });
  const { summary } = await analyse(models, transcript, details);
  expect(summary).toBe(feedback.summary);
});

test.each([
  ['a refusal', { content: null, refusal: `No: ${transcript}` }],
  ['a refusal', { content: json, finishReason: 'content_filter' }],
  ['an answer that was cut off', { content: json, finishReason: 'length' }],
  ['text that is not JSON', { content: json.slice(0, -20) }],
  ['no JSON object', { content: null }],
  ['no JSON object', { content: `<think>Perhaps ${json}` }],
  ['a missing or unusable summary', { answer: { ...feedback, summary: '' } }],
  ['HTTP 400', { status: 400, text: `Unsupported setting in: ${transcript}` }],
  [
    'a reply that does not fit /chat/completions',
    { status: 200, text: '{"choices":[]}' },
  ],
])('reports %s, and none of its text (%#)', async (fault, reply) => {
  const { server, models } = await overHttp();
  server.replyWith('analysis', reply, reply);
  const error = await analyse(models, transcript, details).catch(
    thrown => thrown,
  );
  expect(error.message).toBe(`analysis failed: ${fault}, then ${fault}`);
  expect(inspect(error)).not.toMatch(/checkout|portfolio/);
});
