import type { Documents } from '../../domain/documents';

/** A debrief's own documents, which share its id. */
export const OF_A_DEBRIEF = ['debriefs', 'analyses', 'followUpEmails'] as const;

/** These grow without limit, so only their changes are fetched. */
export const GROWING = ['deletions', ...OF_A_DEBRIEF] as const;

/** These stay small, so each is fetched whole. */
export const SMALL = ['profiles', 'purchases', 'patternReports'] as const;

export type Copied = (typeof GROWING | typeof SMALL)[number];

export type Contents = { [C in Copied]: ReadonlyMap<string, Documents[C]> };

export const NO_CONTENTS: Contents = {
  deletions: new Map(),
  debriefs: new Map(),
  analyses: new Map(),
  followUpEmails: new Map(),
  profiles: new Map(),
  purchases: new Map(),
  patternReports: new Map(),
};

export const keyOf = (collection: Copied, id: string) => `${collection}/${id}`;

export function idsIn(collection: Copied, keys: string[]): string[] {
  const prefix = keyOf(collection, '');
  return keys
    .filter(key => key.startsWith(prefix))
    .map(key => key.slice(prefix.length));
}

/** Answers arrive in any order: a deletion always wins, then the later write. */
export function isNews(
  contents: Contents,
  collection: Copied,
  { id, updatedAt }: { id: string; updatedAt: number },
): boolean {
  const held = contents[collection].get(id);
  return !contents.deletions.has(id) && (!held || held.updatedAt < updatedAt);
}

export function changed<C extends Copied>(
  contents: Contents,
  collection: C,
  changes: [id: string, document: Documents[C] | undefined][],
): Contents {
  if (changes.length === 0) {
    return contents;
  }
  const documents = new Map(contents[collection]);
  for (const [id, document] of changes) {
    if (document) {
      documents.set(id, document);
    } else {
      documents.delete(id);
    }
  }
  return { ...contents, [collection]: documents };
}
