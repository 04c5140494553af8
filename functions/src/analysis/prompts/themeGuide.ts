import { THEMES, type Theme } from '../../../../domain/themes';

const MEANINGS: Record<Theme, string> = {
  'answer structure': 'whether an answer had an order that could be followed',
  conciseness: 'the length of answers; rambling or getting to the point',
  'concrete examples': 'real occasions, as against generalities',
  'measurable impact': 'numbers and results for their own work',
  'technical depth': 'how far their craft held up under probing',
  'problem solving': 'working through a problem or exercise on the spot',
  'system design': 'architecture, scale and trade-offs',
  'domain knowledge': 'knowing the field, its rules and its practice',
  'company research': 'knowing this employer and what it does',
  motivation: 'why they want this job',
  'career story': 'explaining their path, gaps and reasons for moving',
  'questions asked': 'the questions they put to the interviewer',
  rapport: 'how they and the interviewer got on',
  listening: 'taking in, and answering, what was really asked',
  confidence: 'nerves and composure',
  delivery: 'pace, volume, clarity and body language',
  leadership: 'directing people and making decisions',
  teamwork: 'working with and helping others',
  'handling conflict': 'disagreements and difficult people',
  'self-awareness': 'owning weaknesses and mistakes',
  'salary discussion': 'how they handled pay, only if it came up in the room',
  'time management': 'pacing a task or the interview itself',
  logistics: 'punctuality, equipment and paperwork',
  closing: 'how they ended, showed interest and asked what comes next',
  other: 'only when none of the above fits',
};

export const THEME_GUIDE = THEMES.map(
  theme => `- ${theme}: ${MEANINGS[theme]}`,
).join('\n');
