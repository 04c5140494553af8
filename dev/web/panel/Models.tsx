import { useState } from 'react';
import type { Controls } from '../../standInApi';
import type { Overview } from './useOverview';

interface Props {
  overview: Overview;
  control(change: Partial<Controls>): void;
}

function Script({ overview: { controls, samples }, control }: Props) {
  // Held here while it is typed, or a poll would put the older text back.
  const [typed, setTyped] = useState<string | null>(null);
  const script = typed ?? controls.script;
  return (
    <>
      <p className="warning">
        Your voice is not being heard. Whatever you say, the transcript will be
        this text.
      </p>
      <select
        aria-label="Sample script"
        value={script}
        onChange={event => control({ script: event.target.value })}
      >
        <option value="">Your own text</option>
        {samples.map(({ id, company, transcript }) => (
          <option key={id} value={transcript}>
            {id} ({company})
          </option>
        ))}
      </select>
      <textarea
        aria-label="Script"
        value={script}
        onBlur={() => setTyped(null)}
        onChange={({ target }) => {
          setTyped(target.value);
          control({ script: target.value });
        }}
      />
    </>
  );
}

function SpeechChoice({ overview, control }: Props) {
  const { controls, hasPocketSphinx } = overview;
  const choice = (speech: Controls['speech']) => ({
    type: 'radio',
    name: 'speech',
    checked: controls.speech === speech,
    onChange: () => control({ speech }),
  });
  return (
    <>
      <label>
        <input {...choice('pocketsphinx')} disabled={!hasPocketSphinx} />
        PocketSphinx:{' '}
        {hasPocketSphinx ? 'hears your voice, roughly' : 'not installed'}
      </label>
      <label>
        <input {...choice('script')} />A script: ignores your voice
      </label>
      {controls.speech === 'script' && (
        <Script overview={overview} control={control} />
      )}
    </>
  );
}

export function Models(props: Props) {
  const { transcriber, analyst } = props.overview.realModels;
  return (
    <section>
      <h2>Speech</h2>
      {transcriber ? (
        <p>Your server’s {transcriber}.</p>
      ) : (
        <SpeechChoice {...props} />
      )}
      <h2>Analysis</h2>
      <p>
        {analyst
          ? `Your server’s ${analyst}.`
          : 'A few keyword rules. They show the flow, not the quality of a language model.'}
      </p>
    </section>
  );
}
