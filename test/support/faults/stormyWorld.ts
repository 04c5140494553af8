import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal } from '../../../domain/refusals';
import { sweep } from '../../../functions/src/sweep';
import { openAccount } from '../../../services/account';
import { oneAtATime } from '../../../services/timing';
import { fakeDevice } from '../phone/fakeDevice';
import { readsFrom } from './readsFrom';

const NEVER = new Promise(() => {});
const HALF_AN_HOUR = 30 * 60_000;
const lost = () => Promise.reject(new Refusal('unreachable'));

/**
 * The phone's real services joined to the real server code. Every write, request,
 * transaction and model call is a numbered step, and `faults` says what befalls which.
 */
export function stormyWorld(user, faults, deleteOne) {
  const { server } = user;
  const phone = fakeDevice();
  const reads = readsFrom(user);
  const running = new Set();
  // Firestore orders colliding transactions too, but its emulator takes seconds over it.
  const inTurn = oneAtATime();
  let steps = 0;
  let skewMs = 0;
  let phoneLife;
  let repeatLastRequest = () => {};
  const now = () => Date.now() + skewMs;

  function track(work) {
    const settled = Promise.resolve(work)
      .catch(() => {})
      .then(() => running.delete(settled));
    running.add(settled);
    return work;
  }

  /** A process, on the phone or the server, that takes no step once it has crashed. */
  function newLife() {
    const life = { isOver: false };
    life.ended = new Promise(resolve => {
      life.end = () => resolve((life.isOver = true));
    });
    return life;
  }

  const stepIn =
    life =>
    action =>
    async (...args) => {
      if (life.isOver) {
        return NEVER;
      }
      const fault = faults.get(++steps);
      if (fault === 'error') {
        throw new Error('An injected error');
      }
      const result =
        fault === 'crashBefore' ? undefined : await track(action(...args));
      switch (fault) {
        case 'crashBefore':
        case 'crashAfter':
          life.end();
          break;
        case 'phoneDies':
          phoneLife.end();
          break;
        case 'lostReply':
          throw new Error('A lost reply');
        case 'repeat':
          track(repeatLastRequest());
          break;
        case 'longDelay':
          await track(world.letTimePass());
          break;
        case 'deleteHere':
        case 'deleteElsewhere':
          deleteOne(fault, steps).catch(() => {});
      }
      return life.isOver ? NEVER : result;
    };

  function serverWith(step) {
    const { firestore, audio, models } = server;
    const runTransaction = step(change =>
      inTurn(() => firestore.runTransaction(change)),
    );
    return {
      ...server,
      now,
      firestore: Object.assign(Object.create(firestore), { runTransaction }),
      audio: {
        ...audio,
        write: step(audio.write),
        removeFolder: step(audio.removeFolder),
      },
      models: {
        ...models,
        transcriber: { transcribe: step(models.transcriber.transcribe) },
      },
    };
  }

  function request(name, input) {
    const life = newLife();
    const reply = user
      .call(name, input, serverWith(stepIn(life)))
      .catch(error =>
        error instanceof Refusal ? Promise.reject(error) : lost(),
      );
    return track(Promise.race([reply, life.ended.then(lost)]));
  }

  const repeatable =
    send =>
    (...args) => {
      repeatLastRequest = () => send(...args);
      return send(...args);
    };
  const put = repeatable((link, bytes) => server.audio.put(link, bytes, now()));

  async function launch() {
    void world.account?.close();
    phoneLife = newLife();
    const step = stepIn(phoneLife);
    const { files, openStore } = phone.device;
    const device = {
      ...phone.device,
      files: {
        ...files,
        remove: step(files.remove),
        upload: step((file, link) => put(link, phone.files.get(file))),
      },
      openStore(name) {
        const store = openStore(name);
        return {
          ...store,
          setMany: step(store.setMany),
          removeMany: step(store.removeMany),
        };
      },
    };
    const link = {
      call: step(repeatable(request)),
      get: step(reads.get),
      page: (...args) => track(reads.page(...args)),
      listen: reads.listen,
    };
    const opening = openAccount(user, { server: link, device });
    world.account =
      (await Promise.race([opening, phoneLife.ended.then(() => null)])) ??
      world.account;
  }

  const world = {
    phone,
    request,
    account: undefined,
    steps: () => steps,

    letTimePass() {
      skewMs += HALF_AN_HOUR;
      return sweep(serverWith(action => action));
    },

    /** Restarts a crashed phone, and lets all that is under way finish. */
    async settle() {
      do {
        if (!phoneLife || phoneLife.isOver) {
          await launch();
        }
        await Promise.all(running);
        await reads.answerListeners();
        await sleep(5);
      } while (running.size > 0 || phoneLife.isOver);
    },
  };
  return world;
}
