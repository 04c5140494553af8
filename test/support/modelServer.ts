import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { ruleBasedAnswer } from '../../dev/models/ruleBasedAnalyst';
import type { Models } from '../../functions/src/analysis/models';

type Task = keyof Models['timeoutsMs'];

type Reply =
  /** A transcript, or the object that the model answers with. */
  | { answer: unknown }
  /** A chat message exactly as the model gave it. */
  | { content: string | null; refusal?: string; finishReason?: string }
  | { status: number; text: string }
  | 'hang'
  | 'disconnect';

interface ModelRequest {
  task: Task;
  headers: IncomingMessage['headers'];
  /** The chat request's JSON, or the transcription's form fields. */
  body: Record<string, unknown>;
  material?: unknown;
}

interface Settings {
  transcript?: string;
  delaysMs?: Partial<Record<Task, number>>;
}

async function read(incoming: IncomingMessage): Promise<ModelRequest> {
  const { headers, method, url } = incoming;
  const content = new Response(await buffer(incoming), {
    headers: { 'Content-Type': headers['content-type'] ?? '' },
  });
  switch (`${method} ${url}`) {
    case 'POST /v1/audio/transcriptions': {
      const body = Object.fromEntries(await content.formData());
      return { task: 'transcription', headers, body };
    }
    case 'POST /v1/chat/completions': {
      const body = JSON.parse(await content.text());
      const material = JSON.parse(body.messages.at(-1).content);
      const task = body.response_format.json_schema.name;
      return { task, headers, body, material };
    }
    default:
      throw new Error(`Nothing answers ${method} ${url}`);
  }
}

function httpReply(task: Task, reply: Exclude<Reply, string>) {
  if ('status' in reply) {
    return reply;
  }
  if ('answer' in reply && task === 'transcription') {
    return { status: 200, text: JSON.stringify({ text: reply.answer }) };
  }
  const { finishReason = 'stop', ...message } =
    'answer' in reply ? { content: JSON.stringify(reply.answer) } : reply;
  const choices = [{ message, finish_reason: finishReason }];
  return { status: 200, text: JSON.stringify({ choices }) };
}

/** Speaks both model protocols on loopback, with valid answers unless told otherwise. */
export async function startModelServer({
  transcript = '',
  delaysMs = {},
}: Settings = {}) {
  const requests: ModelRequest[] = [];
  const queued: Partial<Record<Task, Reply[]>> = {};

  const usualReply = ({ task, material }: ModelRequest): Reply => ({
    answer:
      task === 'transcription'
        ? transcript
        : ruleBasedAnswer({ task, material }),
  });

  const server = createServer(async (incoming, outgoing) => {
    try {
      const request = await read(incoming);
      requests.push(request);
      const reply = queued[request.task]?.shift() ?? usualReply(request);
      await sleep(delaysMs[request.task] ?? 0, null, { ref: false });
      if (reply === 'disconnect') {
        outgoing.destroy();
      } else if (reply !== 'hang') {
        const { status, text } = httpReply(request.task, reply);
        outgoing.writeHead(status).end(text);
      }
    } catch (error) {
      outgoing.writeHead(400).end(String(error));
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    requests,
    /** Read at each request, so a test can change it on the way. */
    delaysMs,
    requestsFor: (task: Task) => requests.filter(sent => sent.task === task),
    /** Answers the task's next requests in turn. After them it is back to normal. */
    replyWith(task: Task, ...replies: Reply[]) {
      queued[task] = replies;
    },
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
