import { Refusal } from '../../../domain/refusals';
import { fakeDevice } from '../../support/phone/fakeDevice';
import { fakeServer, USER } from '../../support/phone/fakeServer';
import { sessionOn } from '../../support/phone/session';
import { pass } from '../../support/phone/world';
import { DETAILS } from '../../support/samples';

const OTHER = { uid: 'ben', email: 'ben@example.com' };
let phone, backends, app;

const history = () => app.session.get().account.history.get();

async function launch(user) {
  app?.stop();
  app = sessionOn(phone, backends);
  await app.becomes(user);
}

async function queueRecording() {
  backends.ana.isReachable = false;
  const { takes, debriefs } = app.session.get().account;
  const id = await takes.create({ ...DETAILS, interviewDate: '2027-01-01' });
  phone.files.set(await takes.openPart(id), new Uint8Array(64));
  await takes.closePart(id, 40_000);
  await debriefs.analyse(history()[0]);
}

beforeEach(async () => {
  jest.useFakeTimers();
  phone = fakeDevice();
  backends = { ana: fakeServer('ana'), ben: fakeServer('ben') };
  backends.ana.addDebrief('kept');
  await launch(USER);
});

it('opens History before Firebase has said who is signed in', async () => {
  app.stop();
  app = sessionOn(phone, backends);
  await pass(0);
  expect(history()).toMatchObject([{ id: 'kept' }]);
});

it('wipes the copy on sign-out', async () => {
  await app.session.signOut();
  backends.ana.addDebrief('late');
  await pass();
  expect([app.session.get().phase, phone.keys()]).toEqual(['signedOut', []]);
});

it('keeps an unsent recording for its own account alone', async () => {
  await queueRecording();
  await app.session.signOut();
  await app.becomes(OTHER);
  backends.ana.isReachable = true;
  await pass(120);
  expect(history()).toEqual([]);
  expect(phone.device.files.upload).not.toHaveBeenCalled();

  await app.becomes(USER);
  expect(history().map(entry => entry.status)).toEqual(['ready', 'ready']);
});

it('leaves nothing on the phone when the reply to a deletion is lost and the app dies', async () => {
  await queueRecording();
  await expect(app.session.deleteAccount()).rejects.toThrow('unreachable');
  await launch(null);
  expect([phone.keys(), phone.files.size]).toEqual([[], 0]);
});

it('keeps unsent recordings when a deletion fails and the user signs out', async () => {
  await queueRecording();
  await expect(app.session.deleteAccount()).rejects.toThrow('unreachable');
  await app.session.signOut();
  await pass();
  expect(phone.files.size).toBe(1);
});

it('deletes nothing when the user backs out of Apple’s sheet', async () => {
  app.session.signIn.revokeApple.mockResolvedValue(false);
  await app.session.deleteAccount();
  expect(backends.ana.callables.deleteAccount).not.toHaveBeenCalled();
});

it('wipes itself when another phone deletes the account', async () => {
  await app.session.get().account.takes.create(DETAILS);
  backends.ana.callables.ensureProfile.mockRejectedValue(
    new Refusal('account_closed'),
  );
  backends.ana.purge();
  await pass();
  expect([app.session.get().phase, phone.keys()]).toEqual(['signedOut', []]);
});
