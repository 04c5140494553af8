import { useEffect, useEffectEvent, useState } from 'react';
import type { FollowUpEmail } from '../../domain/documents';
import { hasPlaceholder, isEdited, regreet, signed } from '../../domain/email';
import { MAX_LENGTH, MAX_REGENERATIONS } from '../../domain/limits';
import { mailtoLink } from '../../domain/mailto';
import { useAccount, useServices } from '../../hooks/contexts';
import { useProfile } from '../../hooks/useAccountData';
import { useAction } from '../../hooks/useAction';
import { useSavedText } from '../../hooks/useSavedText';
import type { Entry } from '../../services/history/entry';

export type EmailState = ReturnType<typeof useEmail>;

export function useEmail(entry: Entry, email: FollowUpEmail) {
  const { id, interviewerName, interviewerEmail } = entry;
  const { device } = useServices();
  const { emails, setDisplayName } = useAccount();
  const displayName = useProfile()?.displayName ?? null;
  const [question, setQuestion] = useState<'sent' | 'replace' | null>(null);
  const [outcome, setOutcome] = useState<'copied' | 'noComposer' | null>(null);

  const subject = useSavedText(email.subject, MAX_LENGTH.subject, text =>
    emails.edit(id, { subject: text }),
  );
  const body = useSavedText(email.body, MAX_LENGTH.body, text =>
    emails.edit(id, { body: text }),
  );
  const text = { subject: subject.value, body: body.value };
  const hasEdits = isEdited(
    { ...email, ...text },
    { interviewerName, displayName },
  );

  // The names may have changed since the server wrote this draft.
  const updateNames = useEffectEvent(() => {
    const greeted = regreet(email, {
      from: interviewerName,
      to: interviewerName,
    });
    const named = signed({ ...email, body: greeted }, displayName);
    if (email.status === 'draft' && !hasEdits && named !== email.body) {
      void body.onChangeText(named);
    }
  });
  useEffect(() => updateNames(), [email.drafted.body]);

  const step = useAction((action: () => Promise<void>) => {
    setQuestion(null);
    setOutcome(null);
    return action();
  });
  const [isRedrafting, setRedrafting] = useState(false);
  const redraft = () =>
    step.run(() => {
      setRedrafting(true);
      return emails.regenerate(id).finally(() => setRedrafting(false));
    });

  const copy = (why: NonNullable<typeof outcome>) =>
    device.copyText(text.body).then(() => setOutcome(why));

  return {
    subject,
    body,
    question,
    outcome,
    isRedrafting,
    problem: step.problem,
    needsSignature: displayName === null,
    needsGreeting: hasPlaceholder(text),
    redraftsLeft: MAX_REGENERATIONS - email.regenerations,

    async sign(name: string) {
      await body.onChangeText(signed({ ...email, ...text }, name));
      await setDisplayName(name);
    },
    // A `mailto:` link reports nothing, so the question waits for the user's return.
    send: () =>
      step.run(() =>
        device.openMail(mailtoLink({ to: interviewerEmail, ...text })).then(
          () => setQuestion(email.status === 'draft' ? 'sent' : null),
          () => copy('noComposer'),
        ),
      ),
    copy: () => step.run(() => copy('copied')),
    markSent: () => step.run(() => emails.edit(id, { status: 'sent' })),
    askToRedraft: () => (hasEdits ? setQuestion('replace') : redraft()),
    redraft,
    dismiss: () => setQuestion(null),
  };
}
