import { z } from 'zod';
import type {
  CallableInput,
  CallableName,
  CallableReply,
} from '../../domain/callables';
import { storedDetailsSchema, type Collection } from '../../domain/documents';

export type Call = <N extends CallableName>(
  name: N,
  input: CallableInput<N>,
) => Promise<CallableReply<N>>;

export interface Fetched {
  id: string;
  updatedAt: number;
  data: unknown;
}

/** Exact, because documents written together share their time. */
export const pageMarkSchema = z.object({
  seconds: z.int(),
  nanoseconds: z.int(),
  id: z.string(),
});
export type PageMark = z.infer<typeof pageMarkSchema>;

const editOf = <C extends Collection, F extends z.ZodRawShape>(
  collection: C,
  fields: F,
) =>
  z.object({
    collection: z.literal(collection),
    id: z.string(),
    fields: z.object(fields).partial(),
  });

/** All that the security rules let an owner change. */
export const editSchema = z.discriminatedUnion('collection', [
  editOf('debriefs', {
    ...storedDetailsSchema.shape,
    notes: z.string(),
    doneFollowUps: z.array(z.int()),
  }),
  editOf('followUpEmails', {
    subject: z.string(),
    body: z.string(),
    status: z.literal('sent'),
  }),
  editOf('profiles', { displayName: z.string() }),
]);
export type Edit = z.infer<typeof editSchema>;
export type EditedFields<C extends Edit['collection']> = Extract<
  Edit,
  { collection: C }
>['fields'];

/** One account's view of the back end. Everything fails with a `Refusal`. */
export interface Server {
  call: Call;
  get(collection: Collection, id: string): Promise<Fetched | null>;
  update(edit: Edit): Promise<void>;
  /** Newest first. `next` is null after the last page. */
  page(
    collection: Collection,
    from: PageMark | null,
  ): Promise<{ documents: Fetched[]; next: PageMark | null }>;
  /**
   * Gives every matching document each time the server confirms them.
   * Resolves on abort, and rejects when the listener or `onAnswer` fails.
   */
  listen(
    query: { collection: Collection; updatedAfter?: number },
    onAnswer: (documents: Fetched[]) => Promise<void>,
    signal: AbortSignal,
  ): Promise<void>;
  reconnect(): Promise<void>;
}
