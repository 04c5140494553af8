import { v4 as uuid } from 'uuid';
import { z } from 'zod';
import { storedDetailsSchema } from '../../domain/documents';
import type { Details } from '../../domain/inputs';
import { observable } from '../observable';
import type { AudioFiles, KeyValueStore } from '../platform';
import { encode, readAll } from '../storedValues';
import { oneAtATime } from '../timing';
import { finishedLengthMs } from './m4a';

const partSchema = z.object({ file: z.string(), durationMs: z.number() });

const takeSchema = z.object({
  /** The debrief's id. */
  id: z.string(),
  createdAt: z.number(),
  details: storedDetailsSchema,
  /** Finished files, in order. */
  parts: z.array(partSchema),
  /** Named here before it is recorded, so that a crash cannot orphan it. */
  openFile: z.string().nullable(),
  /** The take before Re-record, kept until the new one is stopped. */
  earlierParts: z.array(partSchema),
  /** The failed debrief that this take is recorded again for. */
  replaces: z.string().nullable(),
});
export type Take = z.infer<typeof takeSchema>;

export const lengthOf = (parts: readonly { durationMs: number }[]): number =>
  parts.reduce((total, part) => total + part.durationMs, 0);

const filesOf = (take: Take) => [
  ...[...take.parts, ...take.earlierParts].map(part => part.file),
  ...(take.openFile ? [take.openFile] : []),
];

export type Takes = Awaited<ReturnType<typeof openTakes>>;

/** The recordings that are on this phone, and their files. */
export async function openTakes(store: KeyValueStore, files: AudioFiles) {
  const stored = await readAll(store, takeSchema);
  const takes = observable<ReadonlyMap<string, Take>>(
    new Map(stored.map(take => [take.id, take])),
  );
  const inTurn = oneAtATime();
  /** Byte counts of the parts closed since launch, by file name. */
  const partSizeCache = new Map<string, number>();

  async function save(take: Take) {
    await store.setMany({ [take.id]: encode(take) });
    takes.set(new Map(takes.get()).set(take.id, take));
  }

  /** Also removes the files that the take no longer names. */
  const change = (id: string, edit: (take: Take) => Partial<Take>) =>
    inTurn(async () => {
      const before = takes.get().get(id);
      if (before) {
        const after = { ...before, ...edit(before) };
        await save(after);
        const kept = filesOf(after);
        const unused = filesOf(before).filter(file => !kept.includes(file));
        await Promise.all(unused.map(file => files.remove(file)));
      }
    });

  /**
   * Adds the open file to the take, and tells whether it held any sound.
   * With no length from the recorder, the file itself is asked.
   */
  async function closePart(id: string, countedMs?: number): Promise<boolean> {
    const file = takes.get().get(id)?.openFile;
    if (!file) {
      return false;
    }
    const byteCount = await files.size(file);
    partSizeCache.set(file, byteCount);
    const durationMs =
      byteCount === 0
        ? 0
        : (countedMs ?? finishedLengthMs(await files.read(file)));
    await change(id, ({ parts }) => ({
      openFile: null,
      parts: durationMs > 0 ? [...parts, { file, durationMs }] : parts,
    }));
    return durationMs > 0;
  }

  const restoreEarlier = (id: string) =>
    change(id, ({ earlierParts }) =>
      earlierParts.length > 0 ? { parts: earlierParts, earlierParts: [] } : {},
    );

  /** Tidies a take that was cut off while it was being recorded. */
  async function recover(id: string) {
    await closePart(id);
    const take = takes.get().get(id);
    if (take?.parts.length === 0 && take.earlierParts.length > 0) {
      await restoreEarlier(id);
    }
  }

  // On a full disk this fails, and the open file waits for the next part.
  await Promise.allSettled(stored.map(take => recover(take.id)));

  return {
    get: takes.get,
    subscribe: takes.subscribe,
    closePart,
    restoreEarlier,

    /** Skips file I/O for a take that was just recorded, so its upload starts at once. */
    getPartSize: async (file: string) =>
      partSizeCache.get(file) ?? files.size(file),

    async create(details: Details, replaces: string | null = null) {
      const id = uuid();
      const blank = { parts: [], openFile: null, earlierParts: [] };
      await save({ id, createdAt: Date.now(), details, replaces, ...blank });
      return id;
    },

    async openPart(id: string): Promise<string> {
      await closePart(id);
      const openFile = `${uuid()}.m4a`;
      await change(id, () => ({ openFile }));
      return openFile;
    },

    startOver: (id: string) =>
      change(id, take => ({ parts: [], earlierParts: take.parts })),

    /** Ends a Re-record: the new take stands, unless nothing of it was saved. */
    settle: (id: string) =>
      change(id, ({ parts, earlierParts }) => ({
        parts: parts.length > 0 ? parts : earlierParts,
        earlierParts: [],
      })),

    remove: (id: string) =>
      inTurn(async () => {
        const take = takes.get().get(id);
        if (take) {
          await Promise.all(filesOf(take).map(file => files.remove(file)));
          await store.removeMany([id]);
          takes.set(new Map([...takes.get()].filter(([key]) => key !== id)));
        }
      }),
  };
}
