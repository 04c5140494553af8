import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import App from '../../App';
import { testApple, testGoogle } from '../app/identities';
import { createTestStore } from '../app/testStore';
import { device } from './device';
import { firebase, ports } from './firebase';
import { Panel } from './panel/Panel';

const { billing, Sheet } = createTestStore(ports, device.openStore);
const identity = { google: testGoogle, apple: testApple };

const mount = (id: string, content: ReactNode) =>
  createRoot(document.getElementById(id) as HTMLElement).render(content);

mount(
  'phone',
  <>
    <App services={{ firebase, device, identity, billing }} />
    <Sheet />
  </>,
);
mount('panel', <Panel />);
