import type { z } from 'zod';
import type { Details } from '../../../domain/inputs';
import type { AnalystRequest, Models } from './models';
import { secondTryNote } from './prompts/common';
import { ModelFailure, tryTwice } from './tries';

export type Interview = Pick<
  Details,
  'company' | 'roleTitle' | 'interviewerName' | 'stage'
>;

/** Callers hold whole debriefs, whose notes and addresses no model may see. */
export const interviewOf = (details: Interview): Interview => ({
  company: details.company,
  roleTitle: details.roleTitle,
  interviewerName: details.interviewerName,
  stage: details.stage,
});

/** `accept` makes the result from a well-formed answer, or throws to refuse it. */
export function ask<Answer, Result>(
  models: Models,
  request: Omit<AnalystRequest, 'shape'> & { shape: z.ZodType<Answer> },
  accept: (answer: Answer) => Result,
): Promise<Result> {
  return tryTwice(models, request.task, async (signal, earlierFault) => {
    const instructions = earlierFault
      ? `${request.instructions}\n\n${secondTryNote(earlierFault)}`
      : request.instructions;
    const answer = request.shape.safeParse(
      await models.analyst.answer({ ...request, instructions }, signal),
    );
    if (!answer.success) {
      const place = answer.error.issues[0]?.path.join('.') || 'answer';
      throw new ModelFailure(`a missing or unusable ${place}`);
    }
    return accept(answer.data);
  });
}
