// Each gives a copy of a server with one thing changed.

export const later = (server, ms) => ({
  ...server,
  now: () => server.now() + ms,
});

export const withModels = (server, change) => ({
  ...server,
  models: { ...server.models, ...change },
});

/**
 * Puts `wrap(proceed, request)` around one step: "transcription", one of the
 * analyst's tasks, or a method of the audio store.
 */
export function around(server, step, wrap) {
  const { audio, models } = server;
  const wrapped =
    call =>
    async (...args) =>
      wrap(() => call(...args), args[0]);

  if (step in audio) {
    return { ...server, audio: { ...audio, [step]: wrapped(audio[step]) } };
  }
  if (step === 'transcription') {
    const transcribe = wrapped(models.transcriber.transcribe);
    return withModels(server, { transcriber: { transcribe } });
  }
  const { model, answer } = models.analyst;
  return withModels(server, {
    analyst: {
      model,
      answer: (request, signal) =>
        (request.task === step ? wrapped(answer) : answer)(request, signal),
    },
  });
}

export const failingAt = (server, step) =>
  around(server, step, () => Promise.reject(new Error(`${step} is down`)));

/** Runs `meanwhile` once, just before the step. */
export function interruptedAt(server, step, meanwhile) {
  let interruption;
  return around(server, step, async proceed => {
    await (interruption ??= meanwhile());
    return proceed();
  });
}

export const withMailDown = (server, meanwhile = async () => {}) => ({
  ...server,
  mailer: {
    async send() {
      await meanwhile();
      throw new Error('SMTP is down');
    },
  },
});
