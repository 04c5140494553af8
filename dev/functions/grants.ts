import { jwtVerify, SignJWT } from 'jose';

/** What a link of the disk audio store allows. */
export interface Grant {
  method: 'GET' | 'PUT';
  file: string;
  size?: number;
}

// No secret: the signature is there so that an altered link fails, as it does at the bucket.
const KEY = Buffer.from('the disk audio store signs its links with this');

export const signGrant = (grant: Grant, expires: number) =>
  new SignJWT({ ...grant })
    .setProtectedHeader({ alg: 'HS256' })
    .setExpirationTime(new Date(expires))
    .sign(KEY);

/** Rejects for a grant that was altered or has expired. */
export const readGrant = async (signed: string): Promise<Grant> =>
  (await jwtVerify<Grant>(signed, KEY)).payload;
