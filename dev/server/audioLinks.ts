import { existsSync, mkdirSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import express, { type Request } from 'express';
import { errors } from 'jose';
import { AUDIO, TAKE } from '../../domain/limits';
import { readGrant, type Grant } from '../functions/grants';

/** Synchronous, so that of two uploads at once exactly one is first. */
function store(file: string, { size }: Grant, request: Request) {
  const body: Buffer = request.body ?? Buffer.alloc(0);
  if (request.get('Content-Type') !== AUDIO.mimeType) {
    return 403;
  }
  if (body.length !== size) {
    return 400;
  }
  if (existsSync(file)) {
    return 412;
  }
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(`${file}.tmp`, body);
  renameSync(`${file}.tmp`, file);
  return 200;
}

/** Answers the disk audio store's links with the statuses that the bucket gives. */
export function audioLinks(folder: string) {
  const body = express.raw({ type: () => true, limit: 4 * TAKE.maxBytes });

  return express.Router().use(body, async (request, response) => {
    let grant;
    try {
      grant = await readGrant(String(request.query.grant));
    } catch (error) {
      return response.sendStatus(
        error instanceof errors.JWTExpired ? 400 : 403,
      );
    }
    if (grant.method !== request.method || `/${grant.file}` !== request.path) {
      return response.sendStatus(403);
    }
    if (grant.method === 'PUT') {
      const file = path.join(folder, grant.file);
      return response.sendStatus(store(file, grant, request));
    }
    return response.type(AUDIO.mimeType).sendFile(grant.file, { root: folder });
  });
}
