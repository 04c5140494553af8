import { Refusal } from '../../../domain/refusals';
import { emitter } from '../../../services/observable';
import { DETAILS, TRANSCRIPT } from '../samples';

export const USER = { uid: 'ana', email: 'ana@example.com' };

const DRAFT = {
  subject: 'Thank you',
  body: 'Hi Sam,\n\nThank you for today.\n\nBest wishes,',
};

const USUAL = {
  profiles: {
    email: USER.email,
    displayName: null,
    credits: 3,
    freeGranted: true,
  },
  debriefs: {
    ...DETAILS,
    status: 'ready',
    errorCode: null,
    creditCharged: true,
    audioPath: 'recording.m4a',
    durationSec: 40,
    partSizes: [64],
    skippedParts: 0,
    run: 1,
    deadline: null,
    transcript: null,
    notes: '',
    doneFollowUps: [],
  },
  analyses: {
    transcript: TRANSCRIPT,
    summary: 'It went well.',
    keyMoments: [],
    weakSpots: [],
    strengths: [],
    followUps: ['Send your portfolio'],
    model: 'test',
  },
  followUpEmails: {
    ...DRAFT,
    regenerations: 0,
    status: 'draft',
    sentAt: null,
    talkingPoints: [],
    language: 'en',
    drafted: { ...DRAFT, salutation: 'Hi', signOff: 'Best wishes,' },
  },
  purchases: {
    pack: 'pack10',
    credits: 10,
    providerSessionId: 'sale',
    status: 'paid',
  },
};

/** A `Server` in memory, for the phone's own logic. The real one meets it in test/functions. */
export function fakeServer(uid = USER.uid) {
  const documents = new Map();
  const changes = emitter();
  let clock = 1e12;

  const newestIn = collection =>
    [...documents.values()]
      .filter(held => held.collection === collection)
      .sort((a, b) => b.updatedAt - a.updatedAt);

  function reach() {
    if (!backend.isReachable) {
      throw new Refusal('unreachable');
    }
  }

  const read = (collection, id) => documents.get(`${collection}/${id}`)?.data;

  function write(collection, id, fields = {}) {
    const updatedAt = (clock += 60_000);
    const blank = {
      id,
      debriefId: id,
      authUserId: uid,
      userId: uid,
      createdAt: updatedAt,
      ...USUAL[collection],
    };
    const data = { ...(read(collection, id) ?? blank), ...fields, updatedAt };
    documents.set(`${collection}/${id}`, { collection, id, updatedAt, data });
    changes.emit();
  }

  const addCredits = delta =>
    write('profiles', uid, { credits: read('profiles', uid).credits + delta });

  const callables = {
    prepareUpload: jest.fn(({ debriefId, details, partSizes }) => {
      if (!read('debriefs', debriefId)) {
        write('debriefs', debriefId, {
          ...details,
          status: 'uploading',
          run: 0,
          creditCharged: false,
          audioPath: null,
        });
      }
      return {
        uploads: partSizes.map(() => ({ url: debriefId, headers: {} })),
      };
    }),
    startAnalysis: jest.fn(({ debriefId }) => {
      addCredits(-1);
      backend.addDebrief(debriefId, {
        status: 'ready',
        run: 1,
        creditCharged: true,
        audioPath: 'recording.m4a',
      });
    }),
    deleteDebrief: jest.fn(({ debriefId }) => {
      ['debriefs', 'analyses', 'followUpEmails'].forEach(collection =>
        documents.delete(`${collection}/${debriefId}`),
      );
      write('deletions', debriefId);
    }),
    verifyPurchase: jest.fn(({ receipt }) => {
      write('purchases', receipt.id);
      addCredits(10);
      return { purchaseId: receipt.id };
    }),
    ensureProfile: jest.fn(),
    deleteAccount: jest.fn(),
    regenerateEmail: jest.fn(),
  };

  const server = {
    async call(name, input) {
      reach();
      return callables[name](input);
    },
    async get(collection, id) {
      reach();
      return documents.get(`${collection}/${id}`) ?? null;
    },
    update: jest.fn(async ({ collection, id, fields }) => {
      reach();
      if (!read(collection, id)) {
        throw new Refusal('not_found');
      }
      write(collection, id, fields);
    }),
    page: jest.fn(async (collection, from) => {
      reach();
      const page = newestIn(collection)
        .filter(held => !from || held.updatedAt < from.seconds * 1000)
        .slice(0, 10);
      const last = page[9];
      return {
        documents: page,
        next: last
          ? { seconds: last.updatedAt / 1000, nanoseconds: 0, id: last.id }
          : null,
      };
    }),
    listen: ({ collection, updatedAfter = 0 }, onAnswer, signal) =>
      new Promise((resolve, reject) => {
        function answer(failure?) {
          if (failure) {
            reject(failure);
          } else if (backend.isReachable && backend.isListenedTo) {
            const found = newestIn(collection).filter(
              held => held.updatedAt > updatedAfter,
            );
            backend.heard += found.length;
            onAnswer(found).catch(reject);
          }
        }
        signal.addEventListener('abort', changes.subscribe(answer));
        signal.addEventListener('abort', resolve);
        answer();
      }),
    reconnect: async () => changes.emit(),
  };

  const backend = {
    server,
    callables,
    read,
    write,
    isReachable: true,
    isListenedTo: true,
    /** Documents that listeners have been given. */
    heard: 0,
    breakListeners: () => changes.emit(new Refusal('server_error')),
    addDebrief(id, fields?) {
      write('analyses', id);
      write('followUpEmails', id);
      write('debriefs', id, fields);
    },
    purge() {
      documents.clear();
      changes.emit();
    },
  };
  write('profiles', uid);
  return backend;
}
