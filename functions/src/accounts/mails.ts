import { SIGN_IN_CODE } from '../../../domain/limits';
import type { Mail } from '../parts';

export const signInCodeMail = (to: string, code: string): Mail => ({
  to,
  subject: `${code} is your Afterword code`,
  text: [
    `Enter ${code} in Afterword to sign in.`,
    `The code works once, for ${SIGN_IN_CODE.lifetimeMs / 60_000} minutes. If you didn't ask for it, there is nothing to do.`,
  ].join('\n\n'),
});

export const exportMail = (to: string, json: string): Mail => ({
  to,
  subject: 'Your Afterword data',
  text: [
    'The attached file holds your profile, debriefs, transcripts, feedback, emails, patterns, purchases and credit history.',
    'Your recordings stay in the app, where you can play them from each debrief.',
  ].join('\n\n'),
  attachments: [{ filename: 'afterword-export.json', content: json }],
});
