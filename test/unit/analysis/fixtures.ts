import { MODEL_TIMEOUTS_MS } from '../../../functions/src/analysis';

export const details = {
  company: 'Mothlight Studio',
  roleTitle: 'Product Designer',
  interviewerName: 'Sam Ortiz',
  stage: 'technical',
};

export const sentences = [
  'We talked about the checkout redesign and it was easy to follow.',
  'Then I rambled for ten minutes about my first job.',
  "I said I'd send my portfolio by Friday.",
];
export const transcript = sentences.join(' ');

export const weakSpot = {
  passage: 2,
  theme: 'conciseness',
  detail: 'Your answer ran long.',
  nextTime: 'Stop after a minute.',
};

export const feedback = {
  summary: 'A clear walkthrough and one long answer.',
  keyMoments: ['You presented the checkout redesign.'],
  strengths: [
    { passage: 1, theme: 'answer structure', detail: 'It was clear.' },
  ],
  weakSpots: [weakSpot],
  followUps: ['Send your portfolio by Friday'],
};

/** Comes to `words` words with "Hi Sam," and the sign-off. */
export const draftOf = (words, word = 'Thanks') => ({
  subject: 'Thank you',
  salutation: 'Hi',
  paragraphs: [
    Array(words - 4)
      .fill(word)
      .join(' '),
  ],
  signOff: 'Best wishes,',
});

/** Gives the answers in turn and repeats the last. A function is called. */
export function modelsAnswering(...answers) {
  const requests = [];
  async function next(request, signal) {
    const answer = answers[Math.min(requests.length, answers.length - 1)];
    requests.push(request);
    return typeof answer === 'function' ? answer(signal) : answer;
  }
  return {
    requests,
    transcriber: { transcribe: next },
    analyst: { model: 'scripted', answer: next },
    timeoutsMs: MODEL_TIMEOUTS_MS,
  };
}
