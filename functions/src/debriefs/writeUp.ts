import type { Details } from '../../../domain/inputs';
import { analyse, draftEmail, pickTalkingPoints } from '../analysis';
import type { Models } from '../analysis/models';

async function writeEmail(
  models: Models,
  transcript: string,
  details: Details,
) {
  const points = await pickTalkingPoints(models, transcript, details);
  return { ...points, draft: await draftEmail(models, { details, ...points }) };
}

/** The analysis and the email, side by side. */
export async function writeUp(
  models: Models,
  transcript: string,
  details: Details,
) {
  const [feedback, email] = await Promise.all([
    analyse(models, transcript, details),
    writeEmail(models, transcript, details),
  ]);
  const { model } = models.analyst;
  return { analysis: { ...feedback, transcript, model }, email };
}

export type WriteUp = Awaited<ReturnType<typeof writeUp>>;
