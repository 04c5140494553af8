import { randomUUID } from 'node:crypto';
import { silentM4a } from './audio';

export const DETAILS = {
  company: 'Acme',
  roleTitle: 'Staff Nurse',
  interviewerName: 'Sam Ortiz',
  interviewerEmail: null,
  interviewDate: '2026-03-02',
  stage: 'final',
};

export const uploadRequest = (partSizes = [1000]) => ({
  debriefId: randomUUID(),
  details: DETAILS,
  partSizes,
});

/** A debrief whose parts have links but have not been sent. */
export async function preparedDebrief(account, parts) {
  const { audio } = account.server;
  const request = uploadRequest(parts.map(part => part.length));
  const { debriefId: id } = request;
  const { uploads } = await account.call('prepareUpload', request);
  const call = (name, on?) => account.call(name, { debriefId: id }, on);
  const get = (collection = 'debriefs') => account.get(collection, id);

  return {
    id,
    request,
    call,
    get,
    send: index => audio.put(uploads[index], parts[index]),
    files: () => audio.under(`audio/${account.uid}/${id}`),
    /** Runs it, and gives the debrief as the run left it. */
    async analyse(on?) {
      await call('startAnalysis', on);
      return get();
    },
  };
}

export async function uploadedDebrief(account, parts?) {
  const take = parts ?? [await silentM4a(12)];
  const debrief = await preparedDebrief(account, take);
  take.forEach((_, index) => debrief.send(index));
  return debrief;
}

export async function readyDebrief(account, on?) {
  const debrief = await uploadedDebrief(account);
  expect(await debrief.analyse(on)).toMatchObject({ status: 'ready' });
  return debrief;
}
