import { MAX_LENGTH } from '../../../domain/limits';
import { newWorld, pass } from '../../support/phone/world';

let world;

/** Replaces a failed debrief, adding `newNotes` while the replacement is queued. */
async function replaceFailedDebrief(oldNotes, newNotes) {
  world = newWorld();
  world.backend.write('debriefs', 'old', { status: 'failed', notes: oldNotes });
  await world.launch();
  await world.setOnline(false);

  const { debriefs } = world.account;
  const debriefId = await debriefs.recordAgain(world.entry('old'));
  await world.recordAndAnalyse(debriefId);
  await debriefs.setNotes(world.entry(debriefId), newNotes);
  await world.setOnline(true);
  await pass(5);
}

const listNotes = () => world.entries().map(entry => entry.notes);

it('merges the notes of the failed debrief and its replacement', async () => {
  await replaceFailedDebrief('Old note', 'New note');

  expect(listNotes()).toEqual(['Old note\n\nNew note']);
});

it('keeps the failed debrief if the merged notes exceed the limit', async () => {
  const oldNotes = 'x'.repeat(MAX_LENGTH.notes);
  await replaceFailedDebrief(oldNotes, 'New note');

  expect(listNotes()).toEqual(['New note', oldNotes]);
});
