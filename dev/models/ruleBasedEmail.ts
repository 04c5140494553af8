import type { EmailDraft } from '../../functions/src/analysis/assembleEmail';
import type { EmailMaterial } from '../../functions/src/analysis/draftEmail';
import type {
  TalkingPoints,
  TalkingPointsMaterial,
} from '../../functions/src/analysis/talkingPoints';
import { listOf, promisesIn, topicsIn } from './phrases';

const TOPIC = 'We talked about ';
const PROMISE = 'I promised to ';

const WORDINGS = [
  {
    thanks: 'Thank you for taking the time to talk with me about',
    topic: 'I especially enjoyed our conversation about',
    closing:
      'I came away with a much clearer picture of the work, and I am very interested in joining you. Please let me know if there is anything else that would help with your decision. I look forward to hearing from you.',
  },
  {
    thanks: 'It was a real pleasure to meet you and learn more about',
    topic: 'I have kept thinking about our discussion of',
    closing:
      'Thank you for your time and for your thoughtful questions. The conversation left me keen to take this further, and I would be glad to answer anything that we did not get to. I hope that we can speak again soon.',
  },
  {
    thanks: 'I wanted to say how much I appreciated our interview for',
    topic: 'One highlight for me was talking about',
    closing:
      'It is the kind of work that I would like to be doing, and I would welcome the chance to continue the conversation. If you need anything more from me in the meantime, please just ask. Thank you again for your time.',
  },
] as const;

export const talkingPointsFrom = ({
  transcript,
}: TalkingPointsMaterial): TalkingPoints => ({
  language: 'en',
  talkingPoints: [
    ...promisesIn(transcript).map(promise => PROMISE + promise),
    ...topicsIn(transcript).map(topic => TOPIC + topic),
  ],
});

const toInterviewer = (text: string) =>
  text.replace(/\btheir\b/g, 'your').replace(/\bthey\b/g, 'you');

export function emailFrom({
  interview: { company, roleTitle },
  talkingPoints,
  previousDraft,
}: EmailMaterial): EmailDraft {
  const pointsAfter = (opening: string) =>
    talkingPoints
      .filter(point => point.startsWith(opening))
      .map(point => toInterviewer(point.slice(opening.length)));
  const topics = pointsAfter(TOPIC);
  const promises = pointsAfter(PROMISE);

  const turn =
    WORDINGS.findIndex(({ closing }) => previousDraft?.includes(closing)) + 1;
  const wording = WORDINGS[turn] ?? WORDINGS[0];
  const topic = topics[turn % topics.length] ?? 'what the job involves';

  return {
    subject: `Thank you: ${roleTitle} interview`,
    salutation: 'Hi',
    paragraphs: [
      `${wording.thanks} the ${roleTitle} role at ${company}. ${wording.topic} ${topic}.`,
      ...(promises.length > 0
        ? [`As promised, I will ${listOf(promises)}.`]
        : []),
      wording.closing,
    ],
    signOff: 'Best wishes,',
  };
}
