import { randomUUID } from 'node:crypto';
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { nullOn } from '../../functions/src/errors';
import type { Mail } from '../../functions/src/parts';
import { urlOf, type Layout } from '../stack/layout';
import type { InboxMail } from '../standInApi';
import { readJson, writeJson } from './jsonFile';

/** A `Mailer` that keeps each mail as `<id>.json`, with its attachments in `<id>/`. */
export function mailFolder({ mail: folder, ports }: Layout) {
  return {
    async send({ attachments = [], ...mail }: Mail) {
      const id = randomUUID();
      for (const { filename, content } of attachments) {
        await mkdir(path.join(folder, id), { recursive: true });
        await writeFile(path.join(folder, id, filename), content);
      }
      writeJson(path.join(folder, `${id}.json`), {
        ...mail,
        id,
        sentAt: Date.now(),
        attachments: attachments.map(({ filename }) => ({
          filename,
          url: `${urlOf(ports.standIns)}/mail/${id}/${filename}`,
        })),
      } satisfies InboxMail);
    },

    async inbox() {
      const names = (await readdir(folder).catch(nullOn('ENOENT'))) ?? [];
      return names
        .filter(name => name.endsWith('.json'))
        .map(name => readJson<InboxMail>(path.join(folder, name)))
        .sort((a, b) => b.sentAt - a.sentAt);
    },
  };
}
