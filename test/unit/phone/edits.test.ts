import { Refusal } from '../../../domain/refusals';
import { newWorld, pass } from '../../support/phone/world';
import { DETAILS } from '../../support/samples';

let world, backend, news;

const entry = () => world.entry('one');
const note = text => world.account.debriefs.setNotes(entry(), text);
const rename = interviewerName =>
  world.account.debriefs.editDetails(entry(), { ...DETAILS, interviewerName });

beforeEach(async () => {
  world = newWorld();
  ({ backend } = world);
  backend.addDebrief('one');
  await world.launch();
  news = jest.fn();
  world.account.news.subscribe(news);
});

it('shows an offline edit at once, through a restart, and sends it later', async () => {
  await world.setOnline(false);
  await note('Bring the portfolio');
  await world.launch();
  expect(entry().notes).toBe('Bring the portfolio');
  backend.isReachable = true;
  await pass(30);
  expect(backend.read('debriefs', 'one').notes).toBe('Bring the portfolio');
});

it('sends a burst of typing as one write, and never shows the old text meanwhile', async () => {
  backend.isListenedTo = false;
  await Promise.all(['A', 'As', 'Ask'].map(note));
  const shown = new Set();
  world.account.history.subscribe(() => shown.add(entry().notes));
  await pass(5);
  expect(backend.server.update).toHaveBeenCalledTimes(1);
  expect([...shown]).toEqual(['Ask']);
  expect(world.account.hasUnsent()).toBe(false);
});

it('leaves alone a field that another phone changed', async () => {
  await world.setOnline(false);
  await rename('Priya Raman');
  backend.write('debriefs', 'one', { stage: 'final' });
  await world.setOnline(true);
  expect(backend.read('debriefs', 'one')).toMatchObject({
    interviewerName: 'Priya Raman',
    stage: 'final',
  });
});

it('rolls a refused edit back, and says so', async () => {
  backend.server.update.mockRejectedValue(new Refusal('not_found'));
  await note('Refused');
  await pass();
  expect(entry().notes).toBe('');
  expect(news.mock.calls).toEqual([[{ kind: 'editUndone' }]]);
});

it('drops without a word an edit to a debrief that another phone deleted', async () => {
  await note('Too late');
  backend.isListenedTo = false;
  backend.callables.deleteDebrief({ debriefId: 'one' });
  await pass();
  expect([world.entries(), world.account.hasUnsent()]).toEqual([[], false]);
  expect(news).not.toHaveBeenCalled();
});

it('fails, and shows nothing as saved, when the disk is full', async () => {
  world.phone.isDiskFull = true;
  await expect(note('No room')).rejects.toThrow('No space');
  expect(entry().notes).toBe('');
});

it('mends the greeting with each corrected name, until the user writes their own', async () => {
  await rename('priya raman');
  await rename('Dr. Amara Nwosu');
  expect(entry().email.body).toMatch(/^Hi Dr\. Nwosu,\n/);
  await world.account.emails.edit('one', { body: 'Dear Amara,\n\nThanks.' });
  await rename('Tom');
  expect(entry().email.body).toBe('Dear Amara,\n\nThanks.');
});

it('lets no late edit overwrite a redraft', async () => {
  backend.callables.regenerateEmail.mockImplementation(() =>
    backend.write('followUpEmails', 'one', { body: 'Redrafted' }),
  );
  await world.account.emails.edit('one', { body: 'Mine' });
  await world.account.emails.regenerate('one');
  await pass(60);
  expect(entry().email.body).toBe('Redrafted');
});

it('keeps the edits when a redraft is asked for offline', async () => {
  await world.setOnline(false);
  await world.account.emails.edit('one', { body: 'Mine' });
  await expect(world.account.emails.regenerate('one')).rejects.toThrow(
    'unreachable',
  );
  expect(entry().email.body).toBe('Mine');
});
