import { detailsSchema, STAGES } from '../../domain/inputs';
import { DAY_MS } from '../../functions/src/quotas';
import { readCases } from '../eval/cases';

/** About what two minutes of speech come to. */
const FULL_LENGTH = 1650;

const DIVISIONS = ['', 'North', 'Labs', 'Europe', 'Digital', 'Group', 'West'];

const ASIDES = [
  'The office is about ten minutes on foot from the station, past a row of cafés.',
  'Reception had my name on a list and gave me a visitor badge on a green lanyard.',
  'We sat in a small meeting room on the third floor with a view of the car park.',
  'The whole thing ran for about fifty minutes, a little over what the invite said.',
  'From what I gathered the team is eight people, and two of them joined this spring.',
  'They are in the building three days a week and at home for the other two.',
  'The role is open because the last person moved to another department.',
  'There is a six-month probation with a check-in about halfway through.',
  'New starters get a buddy and spend their first fortnight shadowing.',
  'Their busiest stretch is apparently the autumn, and then it eases off in January.',
  'Somebody put their head round the door halfway through to borrow a chair.',
  'I wore the navy jacket, and most people there were in jumpers and trainers.',
  'The journey was forty minutes door to door with one change.',
  'There was a big planning board in the corridor covered in coloured cards.',
  'They have a training budget, and people mostly spend it on courses and books.',
  'I wrote a few things in my notebook, so I have the names of the two projects.',
  'It sounds as if they are seeing five people altogether over two days.',
];

const cycle = <T>(items: readonly T[], index: number) =>
  items[index % items.length]!;

function atFullLength(transcript: string, index: number) {
  const stride = 1 + (index % (ASIDES.length - 1));
  let spoken = transcript;
  for (let next = index; spoken.length < FULL_LENGTH; next += stride) {
    spoken += ` ${cycle(ASIDES, next)}`;
  }
  return spoken;
}

/** Varied two-minute debriefs from the evaluation's cases, newest first, over five years at most. */
export function sampleInterviews(count: number, now: number) {
  const cases = readCases().filter(({ expect }) => expect.outcome === 'ready');
  const gapMs = Math.min(3 * DAY_MS, (5 * 365 * DAY_MS) / count);

  return Array.from({ length: count }, (_, index) => {
    const sample = cycle(cases, index);
    const round = Math.floor(index / cases.length);
    const heldAt = new Date(now - DAY_MS - index * gapMs);
    const details = detailsSchema.parse({
      ...sample,
      company: `${sample.company} ${cycle(DIVISIONS, Math.floor(round / 3))}`,
      stage: cycle(STAGES, STAGES.indexOf(sample.stage) + round),
      interviewDate: heldAt.toISOString().slice(0, 'YYYY-MM-DD'.length),
    });
    const transcript = atFullLength(sample.transcript, index);
    return { details, transcript, heldAt };
  });
}
