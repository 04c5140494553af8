import type { Strength, WeakSpot } from '../../domain/documents';

type Cued<Point> = Omit<Point, 'quote'> & { cue: RegExp };

export const WEAK_CUES: Cued<WeakSpot>[] = [
  {
    cue: /\b(rambled|rambling|waffled|too long|still talking|cut me off)\b/i,
    theme: 'conciseness',
    detail: 'An answer ran long, which makes its best part hard to find.',
    nextTime: 'Give the result first, then stop after a minute and offer more.',
  },
  {
    cue: /\b(no|single|any|didn't have the) (numbers?|figures?|metrics?)\b/i,
    theme: 'measurable impact',
    detail: 'You described your results without a number to back them up.',
    nextTime: 'Write down three figures from your work and take them with you.',
  },
  {
    cue: /\b(know about (us|them)|never heard of|couldn't name|n't research\w*)/i,
    theme: 'company research',
    detail: 'A question about the company caught you unprepared.',
    nextTime: 'Read their home page and latest news the night before.',
  },
  {
    cue: /\b((was|so|got|really) (nervous|scared)|froze|went blank|panicked)\b/i,
    theme: 'confidence',
    detail: 'Nerves got in the way of what you know.',
    nextTime: 'Rehearse your first answer aloud until it feels routine.',
  },
  {
    cue: /\b(no|zero|any) questions\b/i,
    theme: 'questions asked',
    detail: 'You passed up the chance to ask something of your own.',
    nextTime: 'Bring two questions about the team and the first few months.',
  },
  {
    cue: /\b(couldn't (come up with|think of)|no example|vague)\b/i,
    theme: 'concrete examples',
    detail: 'They wanted a real occasion, and your answer stayed general.',
    nextTime: 'Prepare one story with a situation, your action and the result.',
  },
  {
    cue: /\b(salary|pay came up|against myself)\b/i,
    theme: 'salary discussion',
    detail: 'Pay came up before you had settled how to answer.',
    nextTime: 'Decide on your range beforehand, say it once, and wait.',
  },
  {
    cue: /\bi (was|got there|joined|arrived)( \w+){0,4} late\b/i,
    theme: 'logistics',
    detail: 'A late start put you on the back foot.',
    nextTime: 'Check the route or the link the day before.',
  },
  {
    cue: /\b(too fast|mumbl\w+|repeat myself)\b/i,
    theme: 'delivery',
    detail: 'Your pace made good answers harder to follow.',
    nextTime: 'Take a breath at the end of each sentence.',
  },
  {
    cue: /\b(ran out of time|spent so long)\b/i,
    theme: 'time management',
    detail: 'The time went before you reached the main part.',
    nextTime: 'Say how you will split the time, and check it halfway.',
  },
  {
    cue: /\b(hadn't a clue|struggled with|got stuck|didn't know how)\b/i,
    theme: 'technical depth',
    detail: 'One question went deeper than you had prepared for.',
    nextTime: 'Work through that question tonight, while you remember it.',
  },
];

export const STRONG_CUES: Cued<Strength>[] = [
  {
    cue: /\b(percent|had my numbers|down from)\b|\d%/i,
    theme: 'measurable impact',
    detail: 'You put a number on your work, which makes it easy to remember.',
  },
  {
    cue: /\b(the one (about|where)|gave (a \w+|an) example|told \w+ (about|how))\b/i,
    theme: 'concrete examples',
    detail: 'You answered with something that really happened.',
  },
  {
    cue: /\b((good|great) question|i asked (about|how|what))\b/i,
    theme: 'questions asked',
    detail: 'Your question showed real interest in the work.',
  },
  {
    cue: /\b(got on|got along|laughed|clicked|hit it off)\b/i,
    theme: 'rapport',
    detail: 'You turned the interview into a conversation.',
  },
  {
    cue: /\b((felt|stayed) (calm|confident|relaxed)|wasn't nervous)\b/i,
    theme: 'confidence',
    detail: 'You kept your composure.',
  },
  {
    cue: /\bi (found|spotted|solved|worked out|figured out|derived)\b/i,
    theme: 'problem solving',
    detail: 'You worked a problem out in front of them.',
  },
  {
    cue: /\b(easy to follow|step by step|walked \w+ through)\b/i,
    theme: 'answer structure',
    detail: 'You took them through it in an order that they could follow.',
  },
  {
    cue: /\b(spot on|very thorough|knew the|had an answer|complete answer|know my way|went (really )?well)\b/i,
    theme: 'domain knowledge',
    detail: 'You showed that you know the work.',
  },
];
