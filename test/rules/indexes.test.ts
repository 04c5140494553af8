import { indexes } from '../../firestore.indexes.json';
import { GROWING } from '../../services/copy/contents';
import { firestoreListeners } from '../../services/server/listeners';
import { firestoreRequests } from '../../services/server/requests';

// The emulator answers any query, so the app's own are caught here on their way to the SDK.
const mockQueries = [];

function mockSdk(name) {
  return {
    ...jest.requireActual(name),
    getFirestore: () => null,
    collection: (_db, id) => id,
    documentId: () => '__name__',
    where: (fieldPath, operator) =>
      operator === '==' && { fieldPath, order: 'ASCENDING' },
    orderBy: (fieldPath, direction = 'asc') => ({
      fieldPath,
      order: `${direction}ending`.toUpperCase(),
    }),
    query: (collectionGroup, ...constraints) =>
      mockQueries.push({
        collectionGroup,
        queryScope: 'COLLECTION',
        fields: constraints.filter(constraint => constraint.fieldPath),
      }),
    getDocs: async () => ({ docs: [] }),
    onSnapshot: () => () => {},
  };
}
jest.mock('firebase/firestore', () => mockSdk('firebase/firestore'));
jest.mock('firebase/firestore/lite', () => mockSdk('firebase/firestore/lite'));

/** An index ends, unwritten, with the document's name in its last field's direction. */
const served = indexes.flatMap(({ fields, ...index }) => {
  const name = { fieldPath: '__name__', order: fields.at(-1).order };
  return [fields, [...fields, name]].map(all => ({ ...index, fields: all }));
});

test.each(GROWING)('an index serves both queries that sync %s', async name => {
  await firestoreRequests(null, 'uid').page(name, null);
  void firestoreListeners(null, 'uid').listen(
    { collection: name, updatedAfter: 1 },
    jest.fn(),
    new AbortController().signal,
  );

  const [paging, listening] = mockQueries.splice(0);
  expect(served).toContainEqual(paging);
  expect(served).toContainEqual(listening);
});
