import { z } from 'zod';
import type { KeyValueStore } from './platform';

/** Raising this needs a migration here, from every format that was released. */
const FORMAT = 1;

const envelope = z.object({ format: z.literal(FORMAT), value: z.unknown() });

export const encode = (value: unknown): string =>
  JSON.stringify({ format: FORMAT, value });

/** Undefined for a value that is missing or damaged. */
export function decode<T>(
  text: string | null | undefined,
  schema: z.ZodType<T>,
): T | undefined {
  try {
    return schema.parse(envelope.parse(JSON.parse(text ?? '')).value);
  } catch {
    return undefined;
  }
}

export async function readOne<T>(
  store: KeyValueStore,
  key: string,
  schema: z.ZodType<T>,
): Promise<T | undefined> {
  return decode((await store.getMany([key]))[key], schema);
}

export async function readAll<T>(
  store: KeyValueStore,
  schema: z.ZodType<T>,
): Promise<T[]> {
  const texts = await store.getMany(await store.getAllKeys());
  return Object.values(texts)
    .map(text => decode(text, schema))
    .filter(value => value !== undefined);
}
