import { Refusal } from '../../../domain/refusals';
import { USER } from '../../support/phone/fakeServer';
import { newWorld, pass } from '../../support/phone/world';

const COUNT = 45;
let world, backend, stored;

const whole = () =>
  world.entries().filter(entry => entry.analysis && entry.email);
const syncState = () => world.account.sync.get();

beforeEach(() => {
  world = newWorld();
  ({ backend } = world);
  stored = world.phone.storeNamed(`copy-${USER.uid}`);
  for (let n = 0; n < COUNT; n++) {
    backend.addDebrief(`d${n}`);
  }
});

it('opens every debrief and the balance after a restart with no network', async () => {
  await world.launch();
  backend.isReachable = false;
  await world.launch();
  expect(whole()).toHaveLength(COUNT);
  expect([world.account.profile.get().credits, syncState()]).toEqual([
    3,
    'complete',
  ]);
});

it('reads next to nothing on a launch when nothing has changed', async () => {
  await world.launch();
  backend.server.page.mockClear();
  backend.heard = 0;
  await world.launch();
  expect(backend.server.page).not.toHaveBeenCalled();
  expect(backend.heard).toBe(4);
});

it.each([
  ['unreachable', 'offline'],
  ['server_error', 'error'],
])('does not take %s for an empty history', async (reason, state) => {
  backend.server.page.mockRejectedValue(new Refusal(reason));
  await world.launch();
  expect([world.entries(), syncState()]).toEqual([[], state]);
});

it('brings the newest first, and misses nothing when cut off halfway', async () => {
  const page = backend.server.page.getMockImplementation();
  backend.server.page.mockImplementation((name, from) =>
    from ? new Promise(() => {}) : page(name, from),
  );
  await world.launch();
  expect([world.entries()[0].id, whole().length, syncState()]).toEqual([
    'd44',
    10,
    'loading',
  ]);

  await world.account.close();
  backend.write('debriefs', 'd3', { notes: 'Changed meanwhile' });
  backend.server.page.mockImplementation(page);
  await world.launch();
  expect([whole().length, syncState()]).toEqual([COUNT, 'complete']);
  expect(world.entry('d3').notes).toBe('Changed meanwhile');
});

it('catches up after a month switched off, whatever its own clock says', async () => {
  await world.launch();
  await world.account.close();
  backend.write('debriefs', 'd1', { company: 'Renamed' });
  backend.callables.deleteDebrief({ debriefId: 'd2' });
  backend.addDebrief('new');
  await pass(31 * 24 * 3600);

  await world.launch();
  expect([world.entry('d1').company, world.entry('new').status]).toEqual([
    'Renamed',
    'ready',
  ]);
  expect([...stored.keys()].filter(key => key.endsWith('/d2'))).toEqual([
    'deletions/d2',
  ]);
});

it('lets no late answer bring a deleted debrief back', async () => {
  await world.launch();
  backend.callables.deleteDebrief({ debriefId: 'd2' });
  backend.addDebrief('d2');
  await pass();
  expect([world.entry('d2'), stored.has('analyses/d2')]).toEqual([
    undefined,
    false,
  ]);
});

it.each([
  ['debriefs/d5', '{"format":1,"val', COUNT - 1],
  ['analyses/d5', '{"format":1,"value":{"summary":7}}', COUNT - 1],
  ['followUpEmails/d5', '', COUNT - 1],
  [`profiles/${USER.uid}`, 'null', COUNT],
  ['cursor/debriefs/newest', '{"format":99,"value":1}', COUNT],
])(
  'fetches a damaged %s again, and loses nothing else',
  async (key, damage, survivors) => {
    await world.launch();
    const sound = stored.get(key);
    stored.set(key, damage);
    backend.isReachable = false;
    await world.launch();
    expect(whole()).toHaveLength(survivors);

    backend.isReachable = true;
    await pass(30);
    expect([stored.get(key), whole().length, syncState()]).toEqual([
      sound,
      COUNT,
      'complete',
    ]);
  },
);

it('starts a failed listener again', async () => {
  await world.launch();
  backend.breakListeners();
  await pass(0.1);
  backend.addDebrief('later');
  await pass(0.1);
  expect(world.entry('later')).toBeUndefined();
  await pass(2);
  expect(world.entry('later').status).toBe('ready');
});

it('does not move past a change that it had no room to store', async () => {
  await world.launch();
  world.phone.isDiskFull = true;
  backend.addDebrief('missed');
  await pass(5);
  world.phone.isDiskFull = false;
  backend.addDebrief('next');
  await world.launch();
  expect(whole()).toHaveLength(COUNT + 2);
});
