import type { Pack, Receipt } from '../domain/packs';

export const PROJECT_ID = 'demo-afterword';
export const HOST = '127.0.0.1';
export const DEV_BASE_PORT = 5300;

/** A stack takes ten ports in a row, so that tests can run beside `npm run dev`. */
export const portsFrom = (base: number) => ({
  preview: base,
  standIns: base + 1,
  auth: base + 2,
  firestore: base + 3,
  functions: base + 4,
  firestoreWebsocket: base + 5,
  hub: base + 6,
  logging: base + 7,
  eventarc: base + 8,
  tasks: base + 9,
});
export type Ports = ReturnType<typeof portsFrom>;

export interface Controls {
  speech: 'pocketsphinx' | 'script';
  /** What the script stand-in returns, whatever was said. */
  script: string;
  modelFails: boolean;
}

export interface InboxMail {
  id: string;
  to: string;
  subject: string;
  text: string;
  sentAt: number;
  attachments: { filename: string; url: string }[];
}

/** The stand-ins' server: each is `POST /<name>` with JSON in and out. */
export interface StandInApi {
  overview(): {
    controls: Controls;
    hasPocketSphinx: boolean;
    /** A model's name, where a real server replaces the stand-in. */
    realModels: { transcriber: string | null; analyst: string | null };
    samples: { id: string; company: string; transcript: string }[];
    /** Newest first. */
    inbox: InboxMail[];
  };
  setControls(change: Partial<Controls>): Controls;
  addSampleDebriefs(request: { uid: string; count: number }): null;
  /** Records a paid sale in the test store, which the test verifier then finds. */
  sell(request: { pack: Pack; profileId: string }): Receipt;
}

export async function askStandIns<N extends keyof StandInApi>(
  ports: Ports,
  name: N,
  ...[input]: Parameters<StandInApi[N]>
): Promise<ReturnType<StandInApi[N]>> {
  const response = await fetch(`http://${HOST}:${ports.standIns}/${name}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(input ?? {}),
  });
  if (!response.ok) {
    throw new Error(`${name}: ${await response.text()}`);
  }
  return (await response.json()) as ReturnType<StandInApi[N]>;
}
