import { flush } from './outbox/flush';
import type { Outbox } from './outbox/outbox';
import type { Call, EditedFields } from './server/server';

interface Parts {
  call: Call;
  outbox: Outbox;
  refresh(collection: 'followUpEmails', id: string): Promise<unknown>;
}

export function emailActions({ call, outbox, refresh }: Parts) {
  const collection = 'followUpEmails';

  return {
    edit: (id: string, fields: EditedFields<typeof collection>) =>
      outbox.edit({ collection, id, fields }),

    /** Needs a connection. */
    async regenerate(debriefId: string) {
      // An edit that arrived late would overwrite the new draft.
      await flush(outbox, debriefId);
      await call('regenerateEmail', { debriefId });
      await refresh(collection, debriefId);
    },
  };
}
