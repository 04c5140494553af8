import { useState } from 'react';
import { useObservable } from '../../../hooks/useObservable';
import { askStandIns } from '../../standInApi';
import { hasMailApp } from '../device/mail';
import { wantsSettings } from '../device/microphone';
import { offline } from '../device/network';
import { firebase, ports } from '../firebase';
import { Composer, Inbox } from './Mail';
import { Models } from './Models';
import { useOverview } from './useOverview';

function Switch({
  label,
  on,
  onChange,
}: {
  label: string;
  on: boolean;
  onChange(on: boolean): void;
}) {
  return (
    <label>
      <input
        type="checkbox"
        checked={on}
        onChange={event => onChange(event.target.checked)}
      />
      {label}
    </label>
  );
}

function Samples() {
  const [status, setStatus] = useState('');

  async function add(count: number) {
    const uid = firebase.auth.currentUser?.uid;
    if (!uid) {
      return setStatus('Sign in first.');
    }
    setStatus('Adding…');
    const adding = askStandIns(ports, 'addSampleDebriefs', { uid, count });
    setStatus(await adding.then(() => `Added ${count}.`, String));
  }

  return (
    <section>
      <h2>Sample data</h2>
      {[5, 40].map(count => (
        <button key={count} onClick={() => add(count)}>
          Add {count} sample debriefs
        </button>
      ))}
      <p role="status">{status}</p>
    </section>
  );
}

export function Panel() {
  const { overview, control } = useOverview();
  const isOffline = useObservable(offline);
  const canMail = useObservable(hasMailApp);
  const showsSettingsHelp = useObservable(wantsSettings);
  if (!overview) {
    return <p>Waiting for the stand-ins. Is “npm run dev” running?</p>;
  }
  return (
    <>
      {showsSettingsHelp && (
        <p className="warning">
          A page cannot open the browser’s settings. Allow the microphone from
          the icon in the address bar, then leave this tab and come back.
        </p>
      )}
      <Inbox inbox={overview.inbox} />
      <Composer />
      <Models overview={overview} control={control} />
      <section>
        <h2>Trouble</h2>
        <Switch label="Offline" on={isOffline} onChange={offline.set} />
        <Switch
          label="Model fails"
          on={overview.controls.modelFails}
          onChange={modelFails => control({ modelFails })}
        />
        <Switch
          label="No mail app"
          on={!canMail}
          onChange={on => hasMailApp.set(!on)}
        />
      </section>
      <Samples />
    </>
  );
}
