import { regreet } from '../domain/email';
import type { Details } from '../domain/inputs';
import { detailsOf, type Entry } from './history/entry';
import type { Outbox } from './outbox/outbox';
import type { Segment } from './recording/playback';
import type { Takes } from './recording/takes';
import type { Call } from './server/server';

interface Parts {
  call: Call;
  outbox: Outbox;
  takes: Takes;
}

/** What a user can do to a debrief. Each resolves once it is safe on the phone. */
export function debriefActions({ call, outbox, takes }: Parts) {
  const collection = 'debriefs';

  return {
    /** Also serves Retry. */
    analyse: ({ id, debrief, take }: Entry) =>
      outbox.add({
        kind: 'analyse',
        debriefId: id,
        afterRun: debrief?.run ?? 0,
        replaces: take?.replaces ?? null,
      }),

    /** Gives the id of the take that is to replace a failed debrief. */
    recordAgain: (entry: Entry) => takes.create(detailsOf(entry), entry.id),

    async editDetails(entry: Entry, details: Details) {
      const { id, email } = entry;
      // Only what changed, so that another phone's edit of another field stands.
      const fields: Partial<Details> = Object.fromEntries(
        Object.entries(details).filter(
          ([name, value]) => entry[name as keyof Details] !== value,
        ),
      );
      await outbox.edit({ collection, id, fields });

      const names = {
        from: entry.interviewerName,
        to: details.interviewerName,
      };
      const body =
        email?.status === 'draft' ? regreet(email, names) : undefined;
      if (body !== undefined && body !== email?.body) {
        await outbox.edit({
          collection: 'followUpEmails',
          id,
          fields: { body },
        });
      }
    },

    setNotes: ({ id }: Entry, notes: string) =>
      outbox.edit({ collection, id, fields: { notes } }),

    tick(
      { id, doneFollowUps: before }: Entry,
      position: number,
      done: boolean,
    ) {
      const others = before.filter(other => other !== position);
      const doneFollowUps = done ? [...others, position] : others;
      return outbox.edit({ collection, id, fields: { doneFollowUps } });
    },

    remove: ({ id, status }: Entry) =>
      status === 'draft'
        ? takes.remove(id)
        : outbox.add({ kind: 'delete', debriefId: id }),

    /** From the phone while the take is still on it, and then from the server. */
    audioOf(
      debriefId: string,
      {
        take,
        durationSec,
      }: Pick<Entry, 'take'> & { durationSec?: number | null },
    ): Segment[] {
      if (take) {
        return take.parts.map(({ file, durationMs }) => ({
          durationMs,
          locate: async () => ({ file }),
        }));
      }
      const locate = () => call('getAudioUrl', { debriefId });
      return durationSec ? [{ durationMs: durationSec * 1000, locate }] : [];
    },
  };
}
