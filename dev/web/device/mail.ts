import { observable } from '../../../services/observable';

/** A browser cannot tell whether a mail app opened, so the panel plays that app. */
export const hasMailApp = observable(true);
export const composedLink = observable<string | null>(null);

export async function openMail(link: string) {
  if (!hasMailApp.get()) {
    throw new Error('No app takes mailto: links');
  }
  composedLink.set(link);
}
