import { z } from 'zod';
import { ModelFailure } from '../../analysis/tries';

export interface Endpoint {
  /** The API's root, such as `https://models.example.com/v1`. */
  url: string;
  model: string;
  key?: string;
}

interface Call<Reply> {
  path: string;
  body: FormData | Blob;
  reply: z.ZodType<Reply>;
  signal: AbortSignal;
}

const systemError = z.object({ cause: z.object({ code: z.string() }) });

function connectionFailed(error: unknown): never {
  const code = systemError.safeParse(error).data?.cause.code ?? 'no code';
  throw new ModelFailure(`a failed connection (${code})`);
}

/** A `SyntaxError` quotes the text that it could not read, so it stops here. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new ModelFailure('text that is not JSON');
  }
}

export async function post<Reply>(
  { url, key }: Endpoint,
  { path, body, reply, signal }: Call<Reply>,
): Promise<Reply> {
  const response = await fetch(`${url.trim().replace(/\/+$/, '')}${path}`, {
    method: 'POST',
    headers: key ? { Authorization: `Bearer ${key}` } : {},
    body,
    signal,
  }).catch(connectionFailed);
  const text = await response.text().catch(connectionFailed);
  if (!response.ok) {
    // The body is left out because servers repeat the request in it.
    throw new ModelFailure(`HTTP ${response.status}`);
  }
  const parsed = reply.safeParse(parseJson(text));
  if (!parsed.success) {
    throw new ModelFailure(`a reply that does not fit ${path}`);
  }
  return parsed.data;
}
