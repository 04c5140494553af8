import { deleteField, serverTimestamp } from 'firebase/firestore';
import { documentSchemas } from '../../domain/documents';
import { detailsSchema, STAGES } from '../../domain/inputs';
import { MAX_LENGTH, MAX_LIST_ITEMS } from '../../domain/limits';
import { rulesUnderTest } from '../support/server/rules';

const { stored } = rulesUnderTest();

const canEdit = async (collection, fields) =>
  (await stored(collection)).canEdit(fields);

const OWNERS_FIELDS = {
  profiles: ['displayName'],
  debriefs: [...Object.keys(detailsSchema.shape), 'notes', 'doneFollowUps'],
  followUpEmails: ['subject', 'body', 'status'],
};

/** Another value of the same type, so that only the field itself can be at fault. */
function otherThan(value) {
  switch (typeof value) {
    case 'number':
      return value + 1;
    case 'boolean':
      return !value;
    case 'string':
      return value === 'failed' ? 'ready' : 'failed';
    default:
      return Array.isArray(value) ? [...value, 1] : new Date();
  }
}

describe.each(Object.keys(OWNERS_FIELDS))('in %s the owner', collection => {
  const serverOnly = Object.keys(documentSchemas[collection].shape).filter(
    field => !OWNERS_FIELDS[collection].includes(field),
  );

  test.each(serverOnly)('can neither set nor remove %s', async field => {
    const { data, canEdit: can } = await stored(collection);
    expect(await can({})).toBe(true);
    expect(await can({ [field]: otherThan(data[field]) })).toBe(false);
    expect(await can({ [field]: deleteField() })).toBe(false);
  });

  test.each(OWNERS_FIELDS[collection])(
    'can neither remove %s nor change its type',
    async field => {
      for (const value of [deleteField(), 7, { nested: 'text' }]) {
        expect(await canEdit(collection, { [field]: value })).toBe(false);
      }
    },
  );

  test('cannot add a field, such as a role', async () => {
    expect(await canEdit(collection, { role: 'admin' })).toBe(false);
  });

  test('cannot edit without moving updatedAt', async () => {
    const updatedAt = new Date(2020, 0);
    const document = await stored(collection, { updatedAt });
    const [field] = OWNERS_FIELDS[collection];
    expect(await document.canEdit({ [field]: 'New', updatedAt })).toBe(false);
  });
});

describe.each([
  ['profiles', 'displayName', MAX_LENGTH.name, [null]],
  ['debriefs', 'company', MAX_LENGTH.name, []],
  ['debriefs', 'roleTitle', MAX_LENGTH.name, []],
  ['debriefs', 'interviewerName', MAX_LENGTH.name, [null]],
  ['debriefs', 'notes', MAX_LENGTH.notes, ['']],
  ['followUpEmails', 'subject', MAX_LENGTH.subject, ['']],
  ['followUpEmails', 'body', MAX_LENGTH.body, ['']],
])('%s.%s', (collection, field, max, blanks) => {
  const takes = value => canEdit(collection, { [field]: value });

  test.each(['a', 'é', '面', '🎉'])(
    `takes ${max} of %s, no more`,
    async one => {
      expect(await takes(one.repeat(max))).toBe(true);
      expect(await takes(one.repeat(max + 1))).toBe(false);
    },
  );

  test.each(['', null])('takes %j only if the app writes it', async blank => {
    expect(await takes(blank)).toBe(blanks.includes(blank));
  });
});

describe('a debrief', () => {
  const positions = [...Array(MAX_LIST_ITEMS).keys()];
  const addressOf = length => '@example.com'.padStart(length, 'é');

  test.each(STAGES)('takes what the form gives, at stage %s', async stage => {
    const details = detailsSchema.parse({
      company: '🎉'.repeat(MAX_LENGTH.name),
      roleTitle: 'C++ / “Lead”',
      interviewerName: '',
      interviewerEmail: "Seán <o'brien+jobs@münchen.example>",
      interviewDate: '2024-02-29',
      stage,
    });
    expect(await canEdit('debriefs', details)).toBe(true);
  });

  test.each([
    ['interviewerEmail', null, true],
    ['interviewerEmail', addressOf(MAX_LENGTH.emailAddress), true],
    ['interviewerEmail', addressOf(MAX_LENGTH.emailAddress + 1), false],
    ['interviewerEmail', 'sam', false],
    ['interviewerEmail', 'a@b.co\nbcc:c', false],
    ['interviewDate', '2026-12-31', true],
    ['interviewDate', '2026-13-01', false],
    ['interviewDate', '2026-03-02T09:00:00Z', false],
    ['stage', 'offer', false],
    ['notes', 'One\n\nTwo', true],
    ['doneFollowUps', positions, true],
    ['doneFollowUps', [MAX_LIST_ITEMS], false],
    ['doneFollowUps', [...positions, 0], false],
    ['doneFollowUps', ['0'], false],
  ])('%s, case %#', async (field, value, allowed) => {
    expect(await canEdit('debriefs', { [field]: value })).toBe(allowed);
  });
});

describe('an email', () => {
  const STATES = {
    draft: { status: 'draft', sentAt: null },
    sent: { status: 'sent', sentAt: new Date(2020, 0) },
  };
  const markSent = { status: 'sent', sentAt: serverTimestamp() };

  test.each([
    ['draft', 'can be marked sent', markSent],
    ['draft', 'cannot be sent with no time', { status: 'sent' }],
    ['draft', 'cannot be sent at the phone’s time', STATES.sent],
    ['draft', 'cannot take a time alone', { sentAt: serverTimestamp() }],
    ['sent', 'can be marked sent again', markSent],
    ['sent', 'can be edited', { body: 'Thanks again' }],
    ['sent', 'cannot become a draft', STATES.draft],
  ])('that is %s %s', async (state, claim, fields) => {
    const email = await stored('followUpEmails', STATES[state]);
    expect(await email.canEdit(fields)).toBe(claim.startsWith('can '));
  });
});
